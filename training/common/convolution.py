"""A pretrained convolution, in a form that is quick to fine-tune on a CPU."""

from collections.abc import Callable

import keras
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

MIN_KERNEL_NORM = 1e-6


@tf.custom_gradient
def apply_relu6(inputs: tf.Tensor) -> tuple[tf.Tensor, Callable[[tf.Tensor], tf.Tensor]]:
    """ReLU6 with a gradient that takes half the CPU time of TensorFlow's `Relu6Grad`."""
    outputs = tf.nn.relu6(inputs)

    def compute_gradient(upstream: tf.Tensor) -> tf.Tensor:
        return tf.where((outputs > 0.0) & (outputs < 6.0), upstream, tf.zeros_like(upstream))

    return outputs, compute_gradient


class FoldedConvolution(keras.layers.Layer):
    """A convolution whose batch normalization is folded into `kernel` and `bias`.

    A `name` that ends in `depthwise` makes it depthwise, and one that ends in `project` omits its
    activation. Folding leaves kernel norms that differ by orders of magnitude between output
    channels. The trainable kernel therefore has unit norm per channel and a constant restores the
    scale, so that one learning rate suits every channel.
    """

    def __init__(
        self, name: str, kernel: NDArray[np.float32], bias: NDArray[np.float32], stride: int = 1
    ) -> None:
        super().__init__(name=name)
        self.stride = stride
        self.is_depthwise = name.endswith("depthwise")
        self.is_linear = name.endswith("project")
        input_axes = (0, 1, 3) if self.is_depthwise else (0, 1, 2)
        norm = np.sqrt(np.square(kernel).sum(input_axes, keepdims=True))
        self.kernel_scale = np.maximum(norm, MIN_KERNEL_NORM)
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
