"""The pretrained backbone, with batch normalization that allows a higher learning rate."""

from collections.abc import Sequence
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from training.common.backbone import apply_block, load_weights

NORMALIZATION_MOMENTUM = 0.97


def build_backbone(
    weights_path: Path, output_block_indices: Sequence[int], frozen_block_count: int
) -> keras.Model:
    """Returns a model from images of any size to the feature maps of `output_block_indices`.

    Each block after the first `frozen_block_count` is trainable and ends with batch normalization,
    which requires a call to `calibrate_normalization` before training.
    """
    weights = load_weights(weights_path)
    images = keras.Input((None, None, 3))
    features = images
    block_outputs = []
    for block_index in range(max(output_block_indices) + 1):
        is_trainable = block_index >= frozen_block_count
        normalization = (
            keras.layers.BatchNormalization(momentum=NORMALIZATION_MOMENTUM)
            if is_trainable
            else None
        )
        features = apply_block(features, weights, block_index, is_trainable, normalization)
        block_outputs.append(features)
    outputs = [block_outputs[block_index] for block_index in output_block_indices]
    return keras.Model(images, outputs, name="backbone")


def calibrate_normalization(model: keras.Model, images: np.ndarray) -> None:
    """Gives each batch normalization of a new `model` the statistics of `images` in [-1, 1].

    Each keeps its function, `gamma * input + beta`. The layers of a nested model are not affected.
    """
    layers = [layer for layer in model.layers if isinstance(layer, keras.layers.BatchNormalization)]
    feature_maps = keras.Model(model.input, [layer.input for layer in layers])(images)
    for layer, feature_map in zip(layers, feature_maps, strict=True):
        mean, variance = tf.nn.moments(feature_map, axes=[0, 1, 2])
        gamma = layer.gamma * tf.sqrt(variance + layer.epsilon)
        layer.set_weights([gamma, layer.beta + layer.gamma * mean, mean, variance])
