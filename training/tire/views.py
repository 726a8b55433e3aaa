"""Augmented views of the examples, stored as the frozen stem's features."""

import tempfile
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from training.common.export import export_tflite
from training.tire.augmentation import Photo, create_view
from training.tire.examples import Category, Example
from training.tire.network import STEM_OUTPUT_SHAPE

VIEW_COUNT_BY_CATEGORY = {
    Category.NORMALIZED_TREAD: 20,
    Category.RAW_TREAD: 8,
    Category.RENDERED_TREAD: 3,
    Category.SIDEWALL: 5,
    Category.OTHER_SURFACE: 1,
}


class Views(NamedTuple):
    """Parallel arrays with one entry per view."""

    features: NDArray[np.float16]
    categories: NDArray[np.int64]
    folds: NDArray[np.int64]
    depth_ranges_mm: NDArray[np.float32]
    zone_offsets_mm: NDArray[np.float32]
    is_low_reading: NDArray[np.bool_]


def compute_stem_features(stem: keras.Model, images: Sequence[Photo]) -> NDArray[np.float16]:
    """Run `stem` on `images` in TensorFlow Lite, which is faster than Keras on a CPU."""
    with tempfile.TemporaryDirectory() as directory:
        model_path = Path(directory) / "stem.tflite"
        export_tflite(stem, model_path)
        interpreter = tf.lite.Interpreter(model_content=model_path.read_bytes())
    interpreter.allocate_tensors()
    input_index = interpreter.get_input_details()[0]["index"]
    output_index = interpreter.get_output_details()[0]["index"]
    features = np.empty((len(images), *STEM_OUTPUT_SHAPE), np.float16)
    for image_index, image in enumerate(images):
        interpreter.set_tensor(input_index, image[None, ..., None].astype(np.float32) / 255)
        interpreter.invoke()
        features[image_index] = interpreter.get_tensor(output_index)[0]
    return features


def create_views(rng: np.random.Generator, examples: Iterable[Example], stem: keras.Model) -> Views:
    """Augment each of `examples` as often as `VIEW_COUNT_BY_CATEGORY` says."""
    views = [
        create_view(rng, example)
        for example in examples
        for _ in range(VIEW_COUNT_BY_CATEGORY[example.category])
    ]
    return Views(
        features=compute_stem_features(stem, [view.photo for view in views]),
        categories=np.array([view.category for view in views]),
        folds=np.array([view.fold for view in views]),
        depth_ranges_mm=np.array([view.depth_range_mm for view in views], np.float32),
        zone_offsets_mm=np.array([view.zone_offsets_mm for view in views], np.float32),
        is_low_reading=np.array([view.is_low_reading for view in views]),
    )
