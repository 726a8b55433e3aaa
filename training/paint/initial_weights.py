"""Initializes the detector from the exported model `paint-1.1`, which saves hours of training."""

from pathlib import Path

import keras
import numpy as np
import tensorflow as tf
from tensorflow.lite.python import schema_py_generated as schema

from training.common.backbone import FoldedConvolution

# The exported graph holds the detector once per view. These name scopes select the first.
VIEW_SCOPE = "/functional_1/"
BACKBONE_SCOPE = "/functional_1/backbone_1/"
# The head's convolutions, in the order in which the exported graph runs them.
HEAD_LAYER_NAMES = (
    "coarse",
    "scene",
    "scene_offset",
    "coarse_context",
    "middle",
    "middle_context",
    "reduction",
    "fine",
    "head",
    "log_distances",
    "quality_logits",
    "heatmap_logits",
)
# The exported model has no `detail` layer, so its random kernel must not disturb the others.
INITIAL_DETAIL_SCALE = 0.02
CONVOLUTION_OPTIONS_TYPES = (
    schema.BuiltinOptions.Conv2DOptions,
    schema.BuiltinOptions.DepthwiseConv2DOptions,
)

Convolution = tuple[np.ndarray, np.ndarray]


def read_convolutions(model_path: Path) -> dict[str, Convolution]:
    """Returns each convolution's kernel, in the layout of Keras, and bias by output name."""
    interpreter = tf.lite.Interpreter(str(model_path), experimental_preserve_all_tensors=True)
    interpreter.allocate_tensors()
    # Running the graph converts the float16 weights.
    interpreter.invoke()
    (graph,) = schema.ModelT.InitFromPackedBuf(model_path.read_bytes(), 0).subgraphs
    convolutions = {}
    for operator in graph.operators:
        if operator.builtinOptionsType in CONVOLUTION_OPTIONS_TYPES:
            kernel, bias = (interpreter.get_tensor(index) for index in operator.inputs[1:])
            # A fused operator lists the names of all its parts.
            name = graph.tensors[operator.outputs[0]].name.decode().split(";")[0]
            convolutions[name] = (kernel.transpose(1, 2, 3, 0), bias)
    return convolutions


def load_initial_weights(detector: keras.Model, model_path: Path) -> None:
    """Copies the convolutions at `model_path`, with their folded normalization, into `detector`."""
    backbone_convolutions, head_convolutions = [], []
    for name, convolution in read_convolutions(model_path).items():
        if BACKBONE_SCOPE in name:
            backbone_convolutions.append(convolution)
        elif VIEW_SCOPE in name:
            head_convolutions.append(convolution)

    backbone = detector.get_layer("backbone")
    backbone_layers = [layer for layer in backbone.layers if isinstance(layer, FoldedConvolution)]
    for layer, (kernel, bias) in zip(backbone_layers, backbone_convolutions, strict=True):
        # A frozen layer already has these weights, without their rounding to float16.
        if layer.trainable:
            layer.kernel.assign(kernel / layer.kernel_scale)
            layer.bias.assign(bias)

    for name, (kernel, bias) in zip(HEAD_LAYER_NAMES, head_convolutions, strict=True):
        layer = detector.get_layer(name)
        if layer.use_bias:
            layer.set_weights([kernel, bias])
            continue
        # A kernel of unit norm per channel suits the learning rate; `gamma` restores its scale.
        norms = np.sqrt(np.square(kernel).sum(axis=(0, 1, 2)))
        layer.kernel.assign(kernel / norms)
        normalization = detector.get_layer(f"{name}_normalization")
        normalization.gamma.assign(norms)
        normalization.beta.assign(bias)

    detail_gamma = detector.get_layer("detail_normalization").gamma
    detail_gamma.assign(detail_gamma * INITIAL_DETAIL_SCALE)
