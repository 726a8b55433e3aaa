"""Signal processing along the last axis, in operators that TensorFlow Lite has built in.

Transforms and filters are products with constant matrices, which every runtime accelerates.
"""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import tensorflow as tf

# Keeps ratios and logarithms stable for a constant signal.
MIN_VARIANCE = 1e-3


def swap_last_axes(values: tf.Tensor) -> tf.Tensor:
    return tf.transpose(values, (0, 2, 1))


def compress_log(values: tf.Tensor) -> tf.Tensor:
    return tf.math.log(values + MIN_VARIANCE)


def apply_matrix(values: tf.Tensor, matrix: np.ndarray) -> tf.Tensor:
    rows = tf.reshape(values, (-1, matrix.shape[0])) @ tf.constant(matrix, tf.float32)
    return tf.reshape(rows, (-1, *values.shape[1:-1], matrix.shape[1]))


def pool_mean(values: tf.Tensor, edges: Sequence[int]) -> tf.Tensor:
    """Return the mean between each pair of consecutive indices in `edges`."""
    matrix = np.zeros((values.shape[-1], len(edges) - 1))
    for column, (start, end) in enumerate(pairwise(edges)):
        matrix[start:end, column] = 1 / (end - start)
    return apply_matrix(values, matrix)


def pool_max(values: tf.Tensor, edges: Sequence[int]) -> tf.Tensor:
    """Return the maximum between each pair of consecutive indices in `edges`."""
    return tf.stack(
        [tf.reduce_max(values[..., start:end], -1) for start, end in pairwise(edges)], -1
    )


def smooth_triangular(values: tf.Tensor, half_width: int) -> tf.Tensor:
    """Apply a moving average of odd length `half_width` twice to a tensor of rank 3."""
    smoothed = swap_last_axes(values)[:, None]
    for _ in range(2):
        smoothed = tf.nn.avg_pool2d(smoothed, (1, half_width), 1, "SAME")
    return swap_last_axes(smoothed[:, 0])


def subtract_mean(values: tf.Tensor) -> tf.Tensor:
    return values - tf.reduce_mean(values, -1, keepdims=True)


def fit_trend(values: tf.Tensor, term_count: int) -> tf.Tensor:
    """Return the projection of `values` on the first `term_count` cosines of the DCT-II."""
    length = values.shape[-1]
    basis = np.cos(np.pi * np.outer(np.arange(length) + 0.5, np.arange(term_count)) / length)
    basis /= np.linalg.norm(basis, axis=0)
    return apply_matrix(apply_matrix(values, basis), basis.T)


def compute_power_spectrum(values: tf.Tensor, window: np.ndarray, bin_count: int) -> tf.Tensor:
    """Return the first `bin_count` DFT bins, scaled so that white noise gives its variance."""
    angles = 2 * np.pi * np.outer(np.arange(len(window)), np.arange(bin_count)) / len(window)
    weights = (window / np.linalg.norm(window))[:, None]
    real = apply_matrix(values, weights * np.cos(angles))
    imaginary = apply_matrix(values, weights * np.sin(angles))
    return tf.square(real) + tf.square(imaginary)


def compute_autocorrelation(power: tf.Tensor, signal_length: int, lag_count: int) -> tf.Tensor:
    """Return the circular autocorrelation, 1 at lag 0, of a signal with the spectrum `power`."""
    angles = 2 * np.pi * np.outer(np.arange(power.shape[-1]), np.arange(lag_count)) / signal_length
    covariance = apply_matrix(power, np.cos(angles) / power.shape[-1])
    return covariance / (covariance[..., :1] + MIN_VARIANCE)


def compute_log_variance(deviations: tf.Tensor) -> tf.Tensor:
    return compress_log(tf.reduce_mean(tf.square(deviations), -1))


def scale_to_unit_variance(deviations: tf.Tensor) -> tf.Tensor:
    variance = tf.reduce_mean(tf.square(deviations), -1, keepdims=True)
    return deviations * tf.math.rsqrt(variance + MIN_VARIANCE)
