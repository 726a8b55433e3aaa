"""The network: a frozen EfficientNet-Lite0 stem, and a trainable branch with the output heads."""

from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf
from keras import layers, ops
from numpy.typing import NDArray

from training.common.backbone import Weights, apply_block
from training.tire.normalization import IMAGE_SIZE_PX

CELLS_PER_SIDE = IMAGE_SIZE_PX // 16
STEM_BLOCK_COUNT = 6
STEM_OUTPUT_SHAPE = (CELLS_PER_SIDE, CELLS_PER_SIDE, 80)
FEATURE_BLOCK_INDICES = (7, 9)
CELL_CHANNEL_COUNT = 128

DEPTH_STEP_MM = 0.5
DEPTH_THRESHOLDS_MM = np.arange(DEPTH_STEP_MM / 2, 8.5, DEPTH_STEP_MM, dtype=np.float32)
DEPTH_MEAN_MM = 4.0
DEPTH_DEVIATION_MM = 2.0
# Fractions of the image width.
ZONE_CENTERS = np.array([0.17, 0.5, 0.83])
ZONE_SIGMA = 0.11


class BranchOutputs(NamedTuple):
    """The outputs of a branch, in order. Each has one row per image."""

    tread_logits: tf.Tensor
    # One logit per entry of `DEPTH_THRESHOLDS_MM`, for "the mean depth exceeds this threshold".
    depth_logits: tf.Tensor
    zone_depths_mm: tf.Tensor
    low_reading_logits: tf.Tensor


def build_stem(weights: Weights) -> keras.Model:
    """Return the frozen model from a normalized image in [0, 1] to stride-16 features."""
    images = keras.Input((IMAGE_SIZE_PX, IMAGE_SIZE_PX, 1))
    features = ops.concatenate([images * 2 - 1] * 3, axis=-1)
    for block_index in range(STEM_BLOCK_COUNT):
        features = apply_block(features, weights, block_index, is_trainable=False)
    return keras.Model(images, features)


def create_window_logits() -> NDArray[np.float32]:
    """Return each cell's log weight in the whole image and in the left, center and right zone."""
    cell_x = np.tile((np.arange(CELLS_PER_SIDE) + 0.5) / CELLS_PER_SIDE, CELLS_PER_SIDE)
    zone_logits = -((cell_x - ZONE_CENTERS[:, None]) ** 2) / (2 * ZONE_SIGMA**2)
    return np.vstack([np.zeros_like(cell_x), zone_logits]).astype(np.float32)


def apply_heads(feature_map: keras.KerasTensor) -> BranchOutputs:
    """Pool `feature_map` with learned attention, which lets the depths ignore the background."""
    cells = layers.BatchNormalization(momentum=0.95)(feature_map)
    cells = layers.SpatialDropout2D(0.1)(cells)
    cells = layers.Conv2D(CELL_CHANNEL_COUNT, 1, activation="relu")(cells)
    attention_logits = layers.Conv2D(1, 1, kernel_initializer="zeros")(cells)
    attention = ops.softmax(layers.Reshape((1, -1))(attention_logits) + create_window_logits())
    pooled = ops.matmul(attention, layers.Reshape((-1, CELL_CHANNEL_COUNT))(cells))
    tread_features, zone_features = pooled[:, 0], pooled[:, 1:]
    scene_features = layers.GlobalAveragePooling2D()(cells)

    depth_prior = keras.initializers.Constant(DEPTH_MEAN_MM - DEPTH_THRESHOLDS_MM)
    depth_layer = layers.Dense(len(DEPTH_THRESHOLDS_MM), bias_initializer=depth_prior)
    zone_scores = layers.Dense(1, kernel_initializer="zeros")(zone_features)[..., 0]
    return BranchOutputs(
        tread_logits=layers.Dense(1)(scene_features)[:, 0],
        depth_logits=depth_layer(tread_features),
        zone_depths_mm=zone_scores * DEPTH_DEVIATION_MM + DEPTH_MEAN_MM,
        low_reading_logits=layers.Dense(1)(scene_features)[:, 0],
    )


def build_branch(weights: Weights) -> keras.Model:
    """Return the trainable model from the stem's features to the list of `BranchOutputs`."""
    stem_features = keras.Input(STEM_OUTPUT_SHAPE)
    features = stem_features
    feature_maps = [stem_features]
    for block_index in range(STEM_BLOCK_COUNT, max(FEATURE_BLOCK_INDICES) + 1):
        features = apply_block(features, weights, block_index, is_trainable=True)
        if block_index in FEATURE_BLOCK_INDICES:
            feature_maps.append(features)
    return keras.Model(stem_features, list(apply_heads(layers.Concatenate()(feature_maps))))
