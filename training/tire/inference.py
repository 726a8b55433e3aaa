"""The exported graph: from the app's RGBA pixels to calibrated zone depths."""

from collections.abc import Sequence

import keras
import numpy as np
import tensorflow as tf

from training.tire.calibration import Calibration
from training.tire.examples import LOW_READING_SCALE
from training.tire.network import DEPTH_STEP_MM, BranchOutputs
from training.tire.normalization import PHOTO_SIZE_PX, downsample_photos, normalize_contrast

PIXEL_BYTE_COUNT = PHOTO_SIZE_PX * PHOTO_SIZE_PX * 4
RGBA_TO_GRAY_KERNEL = np.array([0.299, 0.587, 0.114, 0], np.float32).reshape(1, 1, 4, 1) / 255
MIN_BOUND_DISTANCE_MM = 0.1


class TreadEstimator(keras.layers.Layer):
    """Estimates the tread probability and the uncalibrated zone depths of normalized images.

    Every branch sees each image and its mirror image, so mirroring swaps left and right exactly.
    """

    def __init__(self, stem: keras.Model, branches: Sequence[keras.Model]) -> None:
        super().__init__()
        self.stem = stem
        self.branches = list(branches)

    def run_branches(self, images: tf.Tensor) -> list[BranchOutputs]:
        features = self.stem(images)
        return [BranchOutputs(*branch(features)) for branch in self.branches]

    def call(self, images: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        mirrored_runs = [
            run._replace(zone_depths_mm=tf.reverse(run.zone_depths_mm, [1]))
            for run in self.run_branches(tf.reverse(images, [2]))
        ]
        runs = self.run_branches(images) + mirrored_runs
        tread_probabilities = tf.add_n([tf.sigmoid(run.tread_logits) for run in runs]) / len(runs)
        return tread_probabilities, tf.add_n([decode_depths(run) for run in runs]) / len(runs)


def decode_depths(outputs: BranchOutputs) -> tf.Tensor:
    """Return the expected gauge readings in mm of the left, center and right zone."""
    mean_mm = DEPTH_STEP_MM * tf.reduce_sum(tf.sigmoid(outputs.depth_logits), 1, keepdims=True)
    offsets_mm = outputs.zone_depths_mm - tf.reduce_mean(outputs.zone_depths_mm, 1, keepdims=True)
    scale = 1 - (1 - LOW_READING_SCALE) * tf.sigmoid(outputs.low_reading_logits)
    return (mean_mm + offsets_mm) * scale[:, None]


def decode_input(inputs: tf.Tensor) -> tf.Tensor:
    """Convert RGBA bytes and a final byte, 1 if they are already normalized, to an image."""
    pixels = tf.reshape(inputs[:, :PIXEL_BYTE_COUNT], [1, PHOTO_SIZE_PX, PHOTO_SIZE_PX, 4])
    is_normalized = tf.cast(inputs[0, PIXEL_BYTE_COUNT], tf.float32)
    photos = tf.nn.conv2d(tf.cast(pixels, tf.float32), RGBA_TO_GRAY_KERNEL, 1, "VALID")
    images = downsample_photos(photos)
    return is_normalized * images + (1 - is_normalized) * normalize_contrast(images)


def encode_output(
    tread_probabilities: tf.Tensor, depths_mm: tf.Tensor, calibration: Calibration
) -> tf.Tensor:
    """Return the tread probability, the three zone depths and the bounds of the lowest zone."""
    estimate_mm = tf.reduce_min(depths_mm, axis=1, keepdims=True)
    min_mm = calibration.depth.interpolate_depths(estimate_mm)
    lower_bound_mm = calibration.lower_bound.interpolate_depths(estimate_mm)
    upper_bound_mm = calibration.upper_bound.interpolate_depths(estimate_mm)
    columns = [
        tread_probabilities[:, None],
        min_mm + (depths_mm - estimate_mm),
        tf.nn.relu(tf.minimum(lower_bound_mm, min_mm - MIN_BOUND_DISTANCE_MM)),
        tf.maximum(upper_bound_mm, min_mm + MIN_BOUND_DISTANCE_MM),
    ]
    return tf.concat(columns, axis=1)


def build_app_model(estimator: TreadEstimator, calibration: Calibration) -> keras.Model:
    """Return the model whose input and output `analyzeTirePhoto` writes and reads."""
    inputs = keras.Input((PIXEL_BYTE_COUNT + 1,), batch_size=1, dtype="uint8")
    estimates = estimator(keras.layers.Lambda(decode_input)(inputs))
    outputs = keras.layers.Lambda(lambda pair: encode_output(pair[0], pair[1], calibration))(
        estimates
    )
    return keras.Model(inputs, outputs)
