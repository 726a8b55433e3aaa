"""MobileNetV2 in Keras, initialized from the TensorFlow.js export of COCO SSDLite."""

import json
from collections.abc import Callable, Sequence
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

Weights = dict[str, NDArray[np.float32]]

WEIGHT_PREFIX = "FeatureExtractor/MobilenetV2/"
DOWNSAMPLING_BLOCK_INDICES = (1, 3, 6, 13)
MIN_KERNEL_NORM = 1e-6
NORMALIZATION_MOMENTUM = 0.97


@tf.custom_gradient
def apply_relu6(inputs: tf.Tensor) -> tuple[tf.Tensor, Callable[[tf.Tensor], tf.Tensor]]:
    """ReLU6 with a gradient that takes half the CPU time of TensorFlow's `Relu6Grad`."""
    outputs = tf.nn.relu6(inputs)

    def compute_gradient(upstream: tf.Tensor) -> tf.Tensor:
        return tf.where((outputs > 0.0) & (outputs < 6.0), upstream, tf.zeros_like(upstream))

    return outputs, compute_gradient


class FoldedConvolution(keras.layers.Layer):
    """A convolution whose batch normalization is folded into its kernel and bias.

    Folding leaves kernel norms that differ by orders of magnitude between output channels. The
    trainable kernel therefore has unit norm per channel and a constant restores the scale, so that
    one learning rate suits every channel.
    """

    def __init__(self, weights: Weights, scope: str, stride: int = 1) -> None:
        super().__init__(name=scope.replace("/", "_"))
        self.stride = stride
        self.is_depthwise = scope.endswith("depthwise")
        self.is_linear = scope.endswith("project")
        if self.is_depthwise:
            multiplier = weights[f"{scope}/BatchNorm/batchnorm/mul"]
            kernel = weights[f"{scope}/depthwise_weights"] * multiplier[:, None]
        else:
            kernel = weights[f"{scope}/Conv2D/merged_input"]
        input_axes = (0, 1, 3) if self.is_depthwise else (0, 1, 2)
        norm = np.sqrt(np.square(kernel).sum(input_axes, keepdims=True))
        self.kernel_scale = np.maximum(norm, MIN_KERNEL_NORM)
        bias = weights[f"{scope}/BatchNorm/batchnorm/sub"]
        self.kernel = self.add_weight(shape=kernel.shape, initializer="zeros", name="kernel")
        self.bias = self.add_weight(shape=bias.shape, initializer="zeros", name="bias")
        self.kernel.assign(np.where(norm > MIN_KERNEL_NORM, kernel / self.kernel_scale, 0))
        self.bias.assign(bias)
        self.built = True

    def call(self, inputs: tf.Tensor) -> tf.Tensor:
        convolve = tf.nn.depthwise_conv2d if self.is_depthwise else tf.nn.conv2d
        strides = [1, self.stride, self.stride, 1]
        outputs = convolve(inputs, self.kernel * self.kernel_scale, strides, "SAME")
        outputs = tf.nn.bias_add(outputs, self.bias)
        return outputs if self.is_linear else apply_relu6(outputs)


def load_coco_weights(backbone_directory: Path) -> Weights:
    """Returns the feature extractor's tensors by name, without `WEIGHT_PREFIX`."""
    (manifest,) = json.loads((backbone_directory / "model.json").read_text())["weightsManifest"]
    content = b"".join((backbone_directory / path).read_bytes() for path in manifest["paths"])
    weights: Weights = {}
    byte_offset = 0
    for entry in manifest["weights"]:
        values = np.frombuffer(content, entry["dtype"], int(np.prod(entry["shape"])), byte_offset)
        byte_offset += values.nbytes
        if entry["name"].startswith(WEIGHT_PREFIX):
            weights[entry["name"].removeprefix(WEIGHT_PREFIX)] = values.reshape(entry["shape"])
    return weights


def apply_block(
    inputs: keras.KerasTensor,
    weights: Weights,
    block_index: int,
    is_trainable: bool,
    is_normalized: bool,
) -> keras.KerasTensor:
    """Applies the inverted residual block `block_index` (0-16) to `inputs`."""
    scope = f"expanded_conv_{block_index}" if block_index else "expanded_conv"
    stride = 2 if block_index in DOWNSAMPLING_BLOCK_INDICES else 1
    # Block 0 has no expansion; the stem convolution precedes it instead.
    first_layer = (
        FoldedConvolution(weights, f"{scope}/expand")
        if block_index
        else FoldedConvolution(weights, "Conv", stride=2)
    )
    outputs = inputs
    for layer in (
        first_layer,
        FoldedConvolution(weights, f"{scope}/depthwise", stride),
        FoldedConvolution(weights, f"{scope}/project"),
    ):
        layer.trainable = is_trainable
        outputs = layer(outputs)
    if is_trainable and is_normalized:
        outputs = keras.layers.BatchNormalization(momentum=NORMALIZATION_MOMENTUM)(outputs)
    has_residual = stride == 1 and outputs.shape[-1] == inputs.shape[-1]
    return keras.layers.Add()([inputs, outputs]) if has_residual else outputs


def build_backbone(
    backbone_directory: Path,
    output_block_indices: Sequence[int],
    frozen_block_count: int = 0,
    *,
    is_normalized: bool = False,
) -> keras.Model:
    """Returns a model from RGB in [-1, 1], of any size, to a list of feature maps.

    The last block of each stage, with its stride and channel count: 2 (4, 24), 5 (8, 32),
    9 (16, 64), 12 (16, 96), 15 (32, 160), 16 (32, 320). Later blocks than those in
    `output_block_indices` are not built. The first `frozen_block_count` blocks are not trainable.
    `is_normalized` ends each trainable block with batch normalization, which allows a higher
    learning rate and requires a call to `calibrate_normalization` before training.
    """
    weights = load_coco_weights(backbone_directory)
    images = keras.Input((None, None, 3))
    features = images
    block_outputs = []
    for block_index in range(max(output_block_indices) + 1):
        is_trainable = block_index >= frozen_block_count
        features = apply_block(features, weights, block_index, is_trainable, is_normalized)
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
