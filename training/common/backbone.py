"""The blocks of EfficientNet-Lite0 in Keras, initialized from Google's ImageNet weights.

The last block of each stage, with its stride and channel count: 2 (4, 24), 4 (8, 40), 7 (16, 80),
10 (16, 112), 14 (32, 192). The input is RGB in [-1, 1].
"""

from pathlib import Path

import keras
import numpy as np
from numpy.typing import NDArray

from training.common.convolution import FoldedConvolution

Weights = dict[str, NDArray[np.float32]]

DOWNSAMPLING_BLOCK_INDICES = (1, 3, 5, 11)
PRETRAINED_EPSILON = 1e-3


def load_weights(weights_path: Path) -> Weights:
    return dict(np.load(weights_path))


def load_convolution(
    weights: Weights, name: str, kernel_scope: str, normalization_scope: str, stride: int = 1
) -> FoldedConvolution:
    """Folds `normalization_scope` into `kernel_scope`. `weights` have PyTorch's layout."""
    gamma, beta, mean, variance = (
        weights[f"{normalization_scope}.{part}"]
        for part in ("weight", "bias", "running_mean", "running_var")
    )
    scale = gamma / np.sqrt(variance + PRETRAINED_EPSILON)
    kernel = weights[f"{kernel_scope}.weight"] * scale[:, None, None, None]
    axes = (2, 3, 0, 1) if name.endswith("depthwise") else (2, 3, 1, 0)
    return FoldedConvolution(name, kernel.transpose(axes), beta - mean * scale, stride)


def load_block(weights: Weights, block_index: int, stride: int) -> list[keras.Layer]:
    name, scope = f"block_{block_index}", f"_blocks.{block_index}"
    # Block 0 has no expansion; the stem convolution precedes it instead.
    first_layer = (
        load_convolution(weights, f"{name}_expand", f"{scope}._expand_conv", f"{scope}._bn0")
        if block_index
        else load_convolution(weights, "stem", "_conv_stem", "_bn0", stride=2)
    )
    return [
        first_layer,
        load_convolution(
            weights, f"{name}_depthwise", f"{scope}._depthwise_conv", f"{scope}._bn1", stride
        ),
        load_convolution(weights, f"{name}_project", f"{scope}._project_conv", f"{scope}._bn2"),
    ]


def apply_block(
    inputs: keras.KerasTensor,
    weights: Weights,
    block_index: int,
    is_trainable: bool,
    normalization: keras.Layer | None = None,
) -> keras.KerasTensor:
    """Applies the inverted residual block `block_index`, ending its branch with `normalization`."""
    stride = 2 if block_index in DOWNSAMPLING_BLOCK_INDICES else 1
    outputs = inputs
    for layer in load_block(weights, block_index, stride):
        layer.trainable = is_trainable
        outputs = layer(outputs)
    if normalization is not None:
        outputs = normalization(outputs)
    has_residual = stride == 1 and outputs.shape[-1] == inputs.shape[-1]
    return keras.layers.Add()([inputs, outputs]) if has_residual else outputs
