"""Wraps the detector in the graph that the app runs: RGBA bytes in, candidate boxes out."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

import keras
import numpy as np
import tensorflow as tf

from training.paint.car_classifier import CLASSIFIER_INPUT_SIZE
from training.paint.dataset import DAMAGE_KINDS
from training.paint.targets import OUTPUT_STRIDE

# `MODEL_INPUT_SIZE` in src/analysis/paint/analyzePaintPhoto.ts.
INPUT_SIZE = 384
GRID_SIZE = INPUT_SIZE // OUTPUT_STRIDE
CANDIDATE_COUNT = 32
# The outline's exponent in the score, a geometric mean in which the other three factors have 1.
MASK_EXPONENT = 0.5
# A frame with a lower mean absolute deviation is blank, which the classifier takes for paint.
MIN_PIXEL_DEVIATION = 1.5 / 127.5


@dataclass(frozen=True)
class View:
    """A scaled and reflected copy of the photo."""

    size: int
    # Applies to images and to predicted maps, and is its own inverse.
    reflect: Callable[[tf.Tensor], tf.Tensor]
    # The indices of the view's distances that are the photo's left, top, right and bottom.
    edge_indices: tuple[int, int, int, int]


# The views' predictions are averaged. In the transposed one, a sideways photo is level again.
VIEWS = (
    View(320, tf.identity, (0, 1, 2, 3)),
    View(256, partial(tf.reverse, axis=[2]), (2, 1, 0, 3)),
    View(224, partial(tf.transpose, perm=[0, 2, 1, 3]), (1, 0, 3, 2)),
)


def predict_view(detector: keras.Model, image: tf.Tensor, view: View) -> tf.Tensor:
    """Returns the heatmaps, masks, quality and relative distances at `GRID_SIZE`."""
    outputs = detector(view.reflect(tf.image.resize(image, (view.size, view.size))))
    edges = tf.split(outputs["distances"] * (OUTPUT_STRIDE / view.size), 4, axis=3)
    distances = [edges[index] for index in view.edge_indices]
    probabilities = [
        tf.sigmoid(outputs[name]) for name in ("heatmap_logits", "mask_logits", "quality_logits")
    ]
    maps = view.reflect(tf.concat(probabilities + distances, 3))
    return tf.image.resize(maps, (GRID_SIZE, GRID_SIZE))


def extract_candidates(maps: tf.Tensor) -> tf.Tensor:
    """Returns rows of kind index, score, left, top, right and bottom for the highest peaks."""
    kind_count = len(DAMAGE_KINDS)
    kind_heatmaps, damage_heatmap, kind_masks, _, quality, distances = tf.split(
        maps, [kind_count, 1, kind_count, 1, 1, 4], 3
    )
    product = kind_heatmaps * damage_heatmap * quality * kind_masks**MASK_EXPONENT
    scores = product ** (1 / (3 + MASK_EXPONENT))
    coordinates = (np.arange(GRID_SIZE, dtype=np.float32) + 0.5) / GRID_SIZE
    cell_centers = np.tile(np.stack(np.meshgrid(coordinates, coordinates), axis=2), 2)
    boxes = tf.reshape(tf.clip_by_value(cell_centers + distances * [-1, -1, 1, 1], 0, 1), (-1, 4))

    is_peak = tf.cast(scores >= tf.nn.max_pool2d(scores, 3, 1, "SAME"), tf.float32)
    peak_scores, peak_indices = tf.math.top_k(tf.reshape(scores * is_peak, [-1]), CANDIDATE_COUNT)
    kind_indices = peak_indices % kind_count
    peak_boxes = tf.gather(boxes, peak_indices // kind_count)
    kinds_and_scores = tf.stack([tf.cast(kind_indices, tf.float32), peak_scores], axis=1)
    return tf.concat([kinds_and_scores, peak_boxes], axis=1)


class PhotoAnalysis(keras.layers.Layer):
    """Outputs the car probability, followed by the flattened rows of `extract_candidates`."""

    def __init__(self, detector: keras.Model, car_classifier: keras.Model) -> None:
        super().__init__()
        self.detector = detector
        self.car_classifier = car_classifier

    def call(self, rgba: tf.Tensor) -> tf.Tensor:
        image = tf.cast(rgba, tf.float32)[:, :, :, :3] / 127.5 - 1
        thumbnail = tf.image.resize(image, (CLASSIFIER_INPUT_SIZE, CLASSIFIER_INPUT_SIZE))
        deviations = tf.abs(thumbnail - tf.reduce_mean(thumbnail, axis=(1, 2), keepdims=True))
        has_content = tf.cast(tf.reduce_mean(deviations) >= MIN_PIXEL_DEVIATION, tf.float32)
        maps = sum(predict_view(self.detector, image, view) for view in VIEWS) / len(VIEWS)
        candidates = tf.reshape(extract_candidates(maps), (1, -1))
        return tf.concat([self.car_classifier(thumbnail) * has_content, candidates], 1)


def build_inference_model(detector: keras.Model, car_classifier: keras.Model) -> keras.Model:
    rgba = keras.Input((INPUT_SIZE, INPUT_SIZE, 4), batch_size=1, dtype="uint8")
    return keras.Model(rgba, PhotoAnalysis(detector, car_classifier)(rgba))
