"""Reads spectra at the engine's half orders, so that the statistics do not depend on its speed.

The speed is found as in src/analysis/engine/engineSpeed.ts, but as a softmax over the candidates,
because one window rarely settles it.
"""

import numpy as np
import tensorflow as tf

from training.engine import signal_ops as ops

# 44.1 kHz, in hops of 128 samples, over an envelope of 490 hops.
BIN_WIDTH_HZ = 44_100 / 128 / 490
# A four-stroke cycle lasts two revolutions: 520 to 2,200 rpm, in steps of 1%.
CYCLE_FREQUENCIES_HZ = np.geomspace(520, 2200, 146) / 120
# Orders 0.5 to 4.
CYCLE_HARMONICS = np.arange(1, 9)
FIRING_HARMONICS = np.arange(1, 4)
CYLINDER_COUNT = 4
FIRING_WEIGHT = 0.5
MIN_FAST_CYCLE_HZ = 1250 / 120
FAST_SPEED_WEIGHT = 0.8
SOFTMAX_SCALE = 8.0


def get_bin_indices(frequencies_hz: np.ndarray, bin_count: int) -> np.ndarray:
    return np.minimum(np.rint(frequencies_hz / BIN_WIDTH_HZ), bin_count - 1).astype(np.int32)


def create_comb_matrix(
    fundamentals_hz: np.ndarray, harmonics: np.ndarray, bin_count: int
) -> np.ndarray:
    """Return [bin, candidate] weights: positive on the harmonics and negative between them."""
    matrix = np.zeros((bin_count, len(fundamentals_hz)))
    for column, fundamental_hz in enumerate(fundamentals_hz):
        in_range = harmonics[(harmonics + 0.5) * fundamental_hz < bin_count * BIN_WIDTH_HZ]
        weights = 1 / np.sqrt(in_range * np.sum(1 / in_range))
        for offset, gain in ((0, 1), (-0.5, -0.5), (0.5, -0.5)):
            rows = get_bin_indices((in_range + offset) * fundamental_hz, bin_count)
            matrix[rows, column] += gain * weights
    return matrix * np.where(CYCLE_FREQUENCIES_HZ >= MIN_FAST_CYCLE_HZ, FAST_SPEED_WEIGHT, 1)


def score_speeds(envelope_prominence: tf.Tensor, waveform_prominence: tf.Tensor) -> tf.Tensor:
    """Map two spectra [batch, 1, bin] to a score per candidate speed [batch, 1, candidate]."""
    bin_count = envelope_prominence.shape[-1]
    cycle_comb = create_comb_matrix(CYCLE_FREQUENCIES_HZ, CYCLE_HARMONICS, bin_count)
    firing_comb = create_comb_matrix(
        CYLINDER_COUNT * CYCLE_FREQUENCIES_HZ, FIRING_HARMONICS, bin_count
    )
    return ops.apply_matrix(envelope_prominence, cycle_comb) + ops.apply_matrix(
        waveform_prominence, FIRING_WEIGHT * firing_comb
    )


def sample_half_orders(spectra: tf.Tensor, speed_scores: tf.Tensor) -> tf.Tensor:
    """Map `spectra` [batch, channel, bin] to their values [batch, channel, half order]."""
    _, channel_count, bin_count = spectra.shape
    bin_indices = get_bin_indices(np.outer(CYCLE_HARMONICS, CYCLE_FREQUENCIES_HZ), bin_count)
    lines = tf.reshape(
        tf.gather(spectra, bin_indices.ravel(), axis=2),
        (-1, channel_count * len(CYCLE_HARMONICS), len(CYCLE_FREQUENCIES_HZ)),
    )
    values = tf.reduce_sum(lines * tf.nn.softmax(SOFTMAX_SCALE * speed_scores), -1)
    return tf.reshape(values, (-1, channel_count, len(CYCLE_HARMONICS)))
