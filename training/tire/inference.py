"""The exported graph: from the app's RGBA pixels to zone depths and their interval."""

from collections.abc import Sequence

import keras
import numpy as np
import tensorflow as tf

from training.tire.calibration import MAX_DEPTH_MM, Calibration, Curve
from training.tire.examples import LOW_READING_SCALE
from training.tire.network import DEPTH_STEP_MM, BranchOutputs
from training.tire.normalization import PHOTO_SIZE_PX, downsample_photos, normalize_contrast
from training.tire.probe import ProbeOutputs

PIXEL_BYTE_COUNT = PHOTO_SIZE_PX * PHOTO_SIZE_PX * 4
RGBA_TO_GRAY_KERNEL = np.array([0.299, 0.587, 0.114, 0], np.float32).reshape(1, 1, 4, 1) / 255
PROBE_TREAD_WEIGHT = 0.3
# A bald tread resembles a sidewall, and must be reported as unsafe rather than rejected.
TREAD_LOGIT_OFFSET_BY_DEPTH = Curve(inputs_mm=[1.6, 3.0], outputs=[1.6, 0.0])
# The branches fit familiar photo sessions better, and the linear probe unfamiliar ones.
PROBE_DEPTH_WEIGHT = 0.5
# On real treads, small estimated differences between zones do not correlate with measured ones.
# On renders, half of the treads with an estimated spread of 1.1-1.5 mm are even, and few beyond.
OFFSET_GAIN_BY_SPREAD = Curve(inputs_mm=[1.4, 2.0], outputs=[0.4, 1.0])
MIN_BOUND_DISTANCE_MM = 0.1
# A normalized photo of a real tire deviates from its mean by more than twice this value.
MIN_MEAN_DEVIATION = 0.01
BLANK_IMAGE_LOGIT = -10.0


def compute_deviations(images: tf.Tensor) -> tf.Tensor:
    """Return each pixel's absolute difference from the mean of its image."""
    return tf.abs(images - tf.reduce_mean(images, [1, 2], keepdims=True))


def is_blank(images: tf.Tensor) -> tf.Tensor:
    """Return, for each image, whether it is almost uniform."""
    return tf.reduce_mean(compute_deviations(images), [1, 2, 3]) < MIN_MEAN_DEVIATION


def has_more_contrast_on_left(images: tf.Tensor) -> tf.Tensor:
    """Return, for each image, whether its left half deviates more from the mean than its right."""
    deviations = compute_deviations(images)
    left, right = (tf.reduce_mean(half, [1, 2, 3]) for half in tf.split(deviations, 2, axis=2))
    return left > right


def decode_tread_logits(branches: Sequence[BranchOutputs], probe: ProbeOutputs) -> tf.Tensor:
    """Return the logit that an image shows a tread."""
    branch_logits = tf.reduce_mean([branch.tread_logits for branch in branches], axis=0)
    return (1 - PROBE_TREAD_WEIGHT) * branch_logits + PROBE_TREAD_WEIGHT * probe.tread_logits


def decode_zone_offsets(branches: Sequence[BranchOutputs]) -> tf.Tensor:
    """Return each zone's offset in mm from the mean depth."""
    depths_mm = tf.reduce_mean([branch.zone_depths_mm for branch in branches], axis=0)
    spread_mm = tf.reduce_max(depths_mm, axis=1) - tf.reduce_min(depths_mm, axis=1)
    offsets_mm = depths_mm - tf.reduce_mean(depths_mm, axis=1, keepdims=True)
    return offsets_mm * OFFSET_GAIN_BY_SPREAD.compute_outputs(spread_mm[:, None])


def decode_depths(branches: Sequence[BranchOutputs], probe: ProbeOutputs) -> tf.Tensor:
    """Return the expected gauge readings in mm of the left, center and right zone."""
    exceedances = tf.reduce_mean([tf.sigmoid(branch.depth_logits) for branch in branches], axis=0)
    mean_mm = DEPTH_STEP_MM * tf.reduce_sum(exceedances, axis=1)
    low_reading_logits = tf.stack([branch.low_reading_logits for branch in branches])
    low_reading_probability = tf.reduce_mean(tf.sigmoid(low_reading_logits), axis=0)
    scale = 1 - (1 - LOW_READING_SCALE) * low_reading_probability
    depths_mm = (
        1 - PROBE_DEPTH_WEIGHT
    ) * mean_mm * scale + PROBE_DEPTH_WEIGHT * probe.mean_depths_mm
    return tf.nn.relu(depths_mm[:, None] + decode_zone_offsets(branches) * scale[:, None])


class TreadEstimator(keras.layers.Layer):
    """Estimates the tread logit, the blur logit and the zone depths of normalized images."""

    def __init__(self, stem: keras.Model, branches: list[keras.Model], probe: keras.Model) -> None:
        super().__init__()
        self.stem = stem
        self.branches = branches
        self.probe = probe

    def call(self, images: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor, tf.Tensor]:
        # The network always sees the side with more contrast on the right. An image and its mirror
        # image therefore give the same depths in opposite order, at the cost of a single pass.
        is_mirrored = has_more_contrast_on_left(images)[:, None]
        features = self.stem(
            tf.where(is_mirrored[..., None, None], tf.reverse(images, [2]), images)
        )
        branches = [BranchOutputs(*branch(features)) for branch in self.branches]
        probe = ProbeOutputs(*tf.unstack(self.probe(features), axis=1))
        depths_mm = decode_depths(branches, probe)
        oriented_depths_mm = tf.where(is_mirrored, tf.reverse(depths_mm, [1]), depths_mm)
        tread_logits = tf.where(
            is_blank(images), BLANK_IMAGE_LOGIT, decode_tread_logits(branches, probe)
        )
        return tread_logits, probe.blur_logits, oriented_depths_mm


def decode_input(inputs: tf.Tensor) -> tf.Tensor:
    """Convert RGBA bytes and a final byte, 1 if they are already normalized, to an image."""
    pixels = tf.reshape(inputs[:, :PIXEL_BYTE_COUNT], [1, PHOTO_SIZE_PX, PHOTO_SIZE_PX, 4])
    is_normalized = tf.cast(inputs[0, PIXEL_BYTE_COUNT], tf.float32)
    photos = tf.nn.conv2d(tf.cast(pixels, tf.float32), RGBA_TO_GRAY_KERNEL, 1, "VALID")
    images = downsample_photos(photos)
    return is_normalized * images + (1 - is_normalized) * normalize_contrast(images)


def encode_output(estimates: Sequence[tf.Tensor], calibration: Calibration) -> tf.Tensor:
    """Return the tread probability, the three zone depths and the bounds of the lowest zone."""
    tread_logits, blur_logits, depths_mm = estimates
    min_mm = tf.reduce_min(depths_mm, axis=1, keepdims=True)
    # Blur makes worn rubber look as smooth as new rubber, so it leaves every depth possible.
    is_blurred = blur_logits[:, None] > 0
    lower_bound_mm = tf.where(is_blurred, 0.0, calibration.lower_bound.compute_outputs(min_mm))
    upper_bound_mm = tf.where(
        is_blurred, MAX_DEPTH_MM, calibration.upper_bound.compute_outputs(min_mm)
    )
    logit_offset = TREAD_LOGIT_OFFSET_BY_DEPTH.compute_outputs(min_mm)
    columns = [
        tf.sigmoid(tread_logits[:, None] + logit_offset),
        depths_mm,
        tf.nn.relu(tf.minimum(lower_bound_mm, min_mm - MIN_BOUND_DISTANCE_MM)),
        tf.maximum(upper_bound_mm, min_mm + MIN_BOUND_DISTANCE_MM),
    ]
    return tf.concat(columns, axis=1)


def build_app_model(estimator: TreadEstimator, calibration: Calibration) -> keras.Model:
    """Return the model whose input and output `analyzeTirePhoto` writes and reads."""
    inputs = keras.Input((PIXEL_BYTE_COUNT + 1,), batch_size=1, dtype="uint8")
    estimates = estimator(keras.layers.Lambda(decode_input)(inputs))
    outputs = keras.layers.Lambda(lambda values: encode_output(values, calibration))(estimates)
    return keras.Model(inputs, outputs)
