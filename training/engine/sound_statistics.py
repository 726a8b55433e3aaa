"""The fixed first stage of the model: statistics of one window that do not depend on gain.

They describe the spectrum, its tones, and how the level of each band is modulated. Levels are
natural logarithms of power.
"""

from collections.abc import Sequence

import numpy as np
import tensorflow as tf
from scipy.signal.windows import hann, tukey

from training.engine import signal_ops as ops
from training.engine.model_input import BIN_COUNT, SAMPLE_COUNT, split_input
from training.engine.order_tracking import BIN_WIDTH_HZ, sample_half_orders, score_speeds

# Power is floored 55 dB below the window's mean, which hides quantization noise. The scales keep
# every constant in the normal range of float16, in which the exported model stores it.
MEAN_POWER = 1000.0
POWER_FLOOR = 0.003
SAMPLE_SCALE = 16_384.0

# A 2048-point frame smears impacts, so envelopes come from 256-point frames, 345 a second.
SHORT_HOP_SIZE = 128
SHORT_BIN_COUNT = 43  # Up to 7.3 kHz
ENVELOPE_LENGTH = 490
MODULATION_BIN_COUNT = 200  # Of 0.7 Hz each
MODULATION_WINDOW = tukey(ENVELOPE_LENGTH, 0.25)
LAG_COUNT = 128  # Of 2.9 ms each
# Cosine terms that describe level changes slower than 2.5 Hz, such as a moving phone.
SLOW_TERM_COUNT = 7

# The same twelve frequency bands, as indices into each representation.
MEL_BAND_EDGES = (0, 10, 17, 28, 36, 46, 54, 63, 70, 78, 84, 90, 96)
LINEAR_BAND_EDGES = (2, 12, 20, 36, 52, 76, 100, 132, 164, 204, 244, 292, 348)
SHORT_BAND_EDGES = (0, 2, 3, 5, 7, 10, 13, 17, 21, 26, 31, 37, 43)

# At 750 rpm, orders 0.5, 1 and 2 are modulation bins 9, 18 and 36, and lags 55, 28 and 14.
COARSE_MODULATION_EDGES = (3, 6, 12, 22, 32, 46, 72, 120, 200)
FINE_MODULATION_EDGES = (3, 5, 7, 10, 13, 17, 22, 28, 34, 42, 52, 66, 84, 110, 150, 200)
COARSE_LAG_EDGES = (4, 10, 19, 37, 84)
FINE_LAG_EDGES = (1, 2, 3, 6, 10, 14, 19, 27, 37, 50, 64, 84, 128)
RUMBLE_BIN_EDGES = (10, 28, 46, 66, 92, 124, 160, 200)
# Mains hum and its second harmonic, and the induction motors that turn a little below the mains.
MAINS_BANDS_HZ = [
    (mains_hz * min_ratio, mains_hz * max_ratio)
    for mains_hz in (50, 60)
    for min_ratio, max_ratio in ((0.94, 0.985), (1, 1), (1.88, 1.97), (2, 2))
]


def normalize_level(power: tf.Tensor) -> tf.Tensor:
    """Return the level of `power` relative to its mean over the window."""
    mean_power = tf.reduce_mean(power, (1, 2), keepdims=True) + ops.MIN_VARIANCE
    return tf.math.log(power * (MEAN_POWER / mean_power) + POWER_FLOOR)


def normalize_decibels(levels_db: tf.Tensor) -> tf.Tensor:
    peak_db = tf.reduce_max(levels_db, (1, 2), keepdims=True)
    return normalize_level(MEAN_POWER * tf.exp((levels_db - peak_db) * (np.log(10) / 10)))


def remove_slow_trend(levels: tf.Tensor) -> tf.Tensor:
    return levels - ops.fit_trend(levels, SLOW_TERM_COUNT)


def compute_slow_variance(levels: tf.Tensor) -> tf.Tensor:
    return ops.compute_log_variance(ops.subtract_mean(ops.fit_trend(levels, SLOW_TERM_COUNT)))


def describe_impulsiveness(envelopes: tf.Tensor) -> list[tf.Tensor]:
    """Return the variance, skew, kurtosis and attack of each band, and the bands' correlations."""
    _, band_count, length = envelopes.shape
    scaled = ops.scale_to_unit_variance(envelopes)
    slopes = ops.scale_to_unit_variance(envelopes[..., 2:] - envelopes[..., :-2])
    correlations = tf.reshape(scaled @ ops.swap_last_axes(scaled), (-1, band_count**2)) / length
    pair_indices = np.flatnonzero(np.tri(band_count, k=-1)).astype(np.int32)
    return [
        ops.compute_log_variance(envelopes),
        tf.tanh(tf.reduce_mean(tf.square(scaled) * scaled, -1) / 2),
        tf.math.log(1 + tf.reduce_mean(tf.square(tf.square(scaled)), -1)),
        tf.tanh(tf.reduce_mean(tf.square(slopes) * slopes, -1)),
        tf.gather(correlations, pair_indices, axis=1),
    ]


def describe_log_mel(levels: tf.Tensor) -> list[tf.Tensor]:
    """Return the mean spectrum of `levels` [batch, band, frame] and its variation over time."""
    levels_by_frame = ops.swap_last_axes(levels)
    bands = ops.swap_last_axes(tf.math.log(ops.pool_mean(tf.exp(levels_by_frame), MEL_BAND_EDGES)))
    detail = levels - ops.swap_last_axes(ops.smooth_triangular(levels_by_frame, 9))
    return [
        ops.subtract_mean(tf.reduce_mean(levels, -1)),
        compute_slow_variance(bands),
        ops.pool_mean(compute_slow_variance(detail), MEL_BAND_EDGES),
        ops.pool_mean(ops.compute_log_variance(remove_slow_trend(detail)), MEL_BAND_EDGES),
        *describe_impulsiveness(remove_slow_trend(bands)),
    ]


def describe_tonality(levels: tf.Tensor) -> list[tf.Tensor]:
    """Return the prominence and steadiness of the peaks in `levels` [batch, block, bin]."""

    def average_by_band(values: tf.Tensor) -> tf.Tensor:
        return ops.pool_mean(tf.reduce_mean(values, 1), LINEAR_BAND_EDGES)

    smoothed = ops.smooth_triangular(levels, 9)
    tones = levels - smoothed
    steady_tones = tf.reduce_mean(tones, 1, keepdims=True)
    varying_tones = tones - steady_tones
    variance = average_by_band(tf.square(varying_tones)) + ops.MIN_VARIANCE
    resonances = smoothed - ops.fit_trend(levels, 8)
    steady_resonances = tf.reduce_mean(resonances, 1, keepdims=True)
    return [
        ops.subtract_mean(ops.pool_mean(tf.reduce_mean(levels, 1), range(0, BIN_COUNT + 1, 3))),
        ops.compress_log(average_by_band(tf.square(steady_tones))),
        tf.math.log(0.1 + tf.nn.relu(ops.pool_max(steady_tones, LINEAR_BAND_EDGES))),
        tf.reduce_mean(ops.pool_max(tones, LINEAR_BAND_EDGES), 1),
        tf.math.log(variance),
        average_by_band(varying_tones[:, 1:] * varying_tones[:, :-1]) / variance,
        average_by_band(varying_tones[:, 3:] * varying_tones[:, :-3]) / variance,
        ops.compress_log(average_by_band(tf.square(steady_resonances))),
        ops.pool_max(steady_resonances, LINEAR_BAND_EDGES),
        tf.reduce_max(ops.pool_max(resonances, LINEAR_BAND_EDGES), 1),
    ]


def compute_envelopes(short_levels: tf.Tensor, band_edges: Sequence[int]) -> tf.Tensor:
    """Return [batch, band, frame] level deviations to which each bin of a band adds equally."""
    whitened_power = tf.exp(short_levels - tf.reduce_mean(short_levels, 1, keepdims=True))
    # The offset limits the depth of dips, which come mostly from codecs.
    levels = tf.math.log(ops.pool_mean(whitened_power, band_edges) + 0.3)
    return remove_slow_trend(ops.swap_last_axes(levels))


def compute_modulation_spectrum(envelopes: tf.Tensor) -> tf.Tensor:
    return ops.compute_power_spectrum(envelopes, MODULATION_WINDOW, MODULATION_BIN_COUNT)


def compute_periodicity(spectrum: tf.Tensor, lag_edges: Sequence[int]) -> tf.Tensor:
    """Return the highest autocorrelation in each range of lags."""
    return ops.pool_max(
        ops.compute_autocorrelation(spectrum, ENVELOPE_LENGTH, LAG_COUNT), lag_edges
    )


def describe_modulation(short_levels: tf.Tensor, wide_spectrum: tf.Tensor) -> list[tf.Tensor]:
    """Return the rhythm of twelve narrow bands coarsely, and of four wide bands finely."""
    envelopes = compute_envelopes(short_levels, SHORT_BAND_EDGES)
    spectrum = compute_modulation_spectrum(envelopes)
    prominence = spectrum / (ops.smooth_triangular(spectrum, 25) + ops.MIN_VARIANCE)
    shared_prominence = tf.reduce_mean(prominence[:, 2:], 1, keepdims=True)
    return [
        *describe_impulsiveness(envelopes),
        ops.compress_log(ops.pool_mean(spectrum, COARSE_MODULATION_EDGES)),
        compute_periodicity(spectrum, COARSE_LAG_EDGES),
        ops.compress_log(ops.pool_mean(tf.square(prominence), (3, 46, 200))),
        ops.compress_log(ops.pool_max(shared_prominence, COARSE_MODULATION_EDGES)),
        compute_periodicity(shared_prominence, FINE_LAG_EDGES),
        ops.compress_log(ops.pool_max(wide_spectrum, FINE_MODULATION_EDGES)),
        compute_periodicity(wide_spectrum, FINE_LAG_EDGES),
    ]


def compute_rumble_levels(low_passed_samples: tf.Tensor) -> tf.Tensor:
    """Return the waveform's spectrum below 140 Hz, relative to its mean."""
    power = compute_modulation_spectrum(low_passed_samples)
    return ops.compress_log(power / (tf.reduce_mean(power, -1, keepdims=True) + ops.MIN_VARIANCE))


def describe_rumble(levels: tf.Tensor) -> list[tf.Tensor]:
    """Return the strength and spacing of the engine orders in the waveform."""
    prominence = levels - ops.smooth_triangular(levels, 25)
    return [
        ops.pool_mean(levels, RUMBLE_BIN_EDGES),
        ops.pool_max(prominence, RUMBLE_BIN_EDGES),
        compute_periodicity(tf.exp(prominence / 2), COARSE_LAG_EDGES),
    ]


def compute_prominence(levels: tf.Tensor) -> tf.Tensor:
    """Return how far each line stands above its neighbors, with the dips flattened."""
    return tf.math.log(1 + tf.exp(levels - ops.smooth_triangular(levels, 15)) / 2)


def describe_orders(wide_spectrum: tf.Tensor, rumble_levels: tf.Tensor) -> list[tf.Tensor]:
    """Return the strength of each half order in four wide bands and in the waveform."""
    levels = tf.concat([ops.compress_log(wide_spectrum), rumble_levels], 1)
    prominence = compute_prominence(levels)
    shared_prominence = compute_prominence(
        ops.compress_log(tf.reduce_mean(wide_spectrum, 1, keepdims=True))
    )
    speed_scores = score_speeds(shared_prominence, compute_prominence(rumble_levels))
    order_levels = sample_half_orders(levels, speed_scores)
    return [
        tf.reduce_max(speed_scores, -1),
        order_levels,
        ops.subtract_mean(order_levels),
        sample_half_orders(prominence, speed_scores),
    ]


def describe_mains_lines(wide_spectrum: tf.Tensor, rumble_levels: tf.Tensor) -> list[tf.Tensor]:
    """Return the strongest line in each of `MAINS_BANDS_HZ`, in the envelope and the waveform."""
    envelope_levels = ops.compress_log(tf.reduce_mean(wide_spectrum, 1, keepdims=True))
    prominence = compute_prominence(tf.concat([envelope_levels, rumble_levels], 1))
    return [
        ops.pool_max(prominence, (round(min_hz / BIN_WIDTH_HZ), round(max_hz / BIN_WIDTH_HZ) + 1))
        for min_hz, max_hz in MAINS_BANDS_HZ
    ]


def compute_statistics(inputs: tf.Tensor) -> tf.Tensor:
    """Map model inputs [batch, INPUT_LENGTH] to one vector of statistics per window."""
    log_mel_db, linear_spectrum_db, samples = split_input(inputs)
    hop_shape = (-1, SAMPLE_COUNT // SHORT_HOP_SIZE, SHORT_HOP_SIZE)
    hops = tf.reshape(ops.subtract_mean(samples * SAMPLE_SCALE), hop_shape)
    frames = tf.concat([hops[:, :ENVELOPE_LENGTH], hops[:, 1 : ENVELOPE_LENGTH + 1]], -1)
    window = hann(2 * SHORT_HOP_SIZE, sym=False)
    short_levels = normalize_level(ops.compute_power_spectrum(frames, window, SHORT_BIN_COUNT))
    wide_spectrum = compute_modulation_spectrum(
        compute_envelopes(short_levels, SHORT_BAND_EDGES[::3])
    )
    rumble_levels = compute_rumble_levels(
        ops.swap_last_axes(ops.apply_matrix(frames, window[:, None]))
    )
    statistics = [
        *describe_log_mel(normalize_decibels(log_mel_db)),
        *describe_tonality(normalize_decibels(linear_spectrum_db)),
        *describe_modulation(short_levels, wide_spectrum),
        *describe_rumble(rumble_levels),
        *describe_orders(wide_spectrum, rumble_levels),
        *describe_mains_lines(wide_spectrum, rumble_levels),
    ]
    return tf.concat(
        [tf.reshape(part, (-1, part.shape[1:].num_elements())) for part in statistics], 1
    )
