"""Feature extraction with a frozen model."""

import tempfile
from collections.abc import Iterable
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from training.common.export import export_tflite


def extract_features(
    model: keras.Model, inputs: Iterable[NDArray[np.floating]]
) -> NDArray[np.float16]:
    """Run `model` on each of `inputs` in TensorFlow Lite, which is faster than Keras on a CPU."""
    with tempfile.TemporaryDirectory() as directory:
        model_path = Path(directory) / "model.tflite"
        export_tflite(model, model_path)
        interpreter = tf.lite.Interpreter(model_content=model_path.read_bytes())
    interpreter.allocate_tensors()
    input_index = interpreter.get_input_details()[0]["index"]
    output_index = interpreter.get_output_details()[0]["index"]

    def run_model(values: NDArray[np.floating]) -> NDArray[np.float32]:
        interpreter.set_tensor(input_index, values[None].astype(np.float32))
        interpreter.invoke()
        return interpreter.get_tensor(output_index)[0]

    return np.fromiter(map(run_model, inputs), np.dtype((np.float16, model.output_shape[1:])))
