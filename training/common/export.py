"""Conversion of Keras models to TensorFlow Lite."""

import tempfile
from pathlib import Path

import keras
import tensorflow as tf


def export_tflite(model: keras.Model, output_path: Path, *, float16_weights: bool = False) -> None:
    """Write the single-input `model` to `output_path`, with batch size 1 and built-in operators.

    `float16_weights` halves the file size. Inputs, outputs and arithmetic remain float32.
    """
    input_spec = tf.TensorSpec((1, *model.input_shape[1:]), model.inputs[0].dtype)
    with tempfile.TemporaryDirectory() as saved_model_directory:
        model.export(saved_model_directory, input_signature=[input_spec], verbose=False)
        converter = tf.lite.TFLiteConverter.from_saved_model(saved_model_directory)
        converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS]
        if float16_weights:
            converter.optimizations = [tf.lite.Optimize.DEFAULT]
            converter.target_spec.supported_types = [tf.float16]
        flatbuffer = converter.convert()
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_bytes(flatbuffer)
