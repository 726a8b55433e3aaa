"""Calibration of the lowest zone's depth and of its 80% interval, from out-of-fold estimates."""

from dataclasses import dataclass

import numpy as np
import pandas as pd
import tensorflow as tf
from numpy.typing import NDArray
from sklearn.linear_model import QuantileRegressor

Depths = NDArray[np.floating]

LEGAL_LIMIT_MM = 1.6
ALERT_THRESHOLD_MM = 3.0
GOOD_DEPTH_MM = 4.0
MAX_DEPTH_MM = 9.0
# The app rounds to 0.1 mm before it compares a depth with a threshold.
ROUNDING_MARGIN_MM = 0.05

UNSAFE_RECALL = 0.95
# The lowest estimate that is shown as good: 97% of worn tires are below it. It is not fitted per
# fold, because one fold holds nearly all the photo sessions that are overestimated.
MIN_GOOD_ESTIMATE_MM = 5.0
# Estimates outside this range keep their value.
CORRECTED_RANGE_MM = (2.6, 5.5)
NON_TREAD_REJECTION_RATE = 0.94
MAX_BALD_LOGIT_OFFSET = 2.5
# Wider than 80%, because each photo session has its own bias, which lowers coverage on new ones.
INTERVAL_QUANTILES = (0.085, 0.915)


@dataclass(frozen=True)
class Curve:
    """A piecewise linear function of depth, constant beyond its first and last knot."""

    inputs_mm: list[float]
    outputs: list[float]

    def compute_outputs(self, depths_mm: tf.Tensor) -> tf.Tensor:
        """Evaluate the curve at `depths_mm`, of shape (batch, 1)."""
        starts_mm = np.array(self.inputs_mm[:-1], np.float32)
        widths_mm = np.diff(self.inputs_mm).astype(np.float32)
        rises = np.diff(self.outputs).astype(np.float32)
        fractions = tf.clip_by_value((depths_mm - starts_mm) / widths_mm, 0.0, 1.0)
        return self.outputs[0] + tf.reduce_sum(fractions * rises, axis=1, keepdims=True)


@dataclass(frozen=True)
class Calibration:
    """Curves over the uncalibrated estimate of the lowest zone."""

    depth: Curve
    lower_bound: Curve
    upper_bound: Curve
    tread_logit_offset: Curve


def fit_depth_curve(estimates_mm: Depths, measurements_mm: Depths) -> Curve:
    """Lower the estimates near the safety thresholds until the target rates hold.

    Regression pulls worn tires upward. A constant offset would also correct that, but it would add
    error to the very shallow and very deep treads, whose safety level is not in doubt.
    """
    unsafe_estimates_mm = estimates_mm[measurements_mm < LEGAL_LIMIT_MM]
    alert_mm = max(float(np.quantile(unsafe_estimates_mm, UNSAFE_RECALL)), ALERT_THRESHOLD_MM)
    start_mm, end_mm = CORRECTED_RANGE_MM
    output_by_input_mm = {
        0.0: 0.0,
        LEGAL_LIMIT_MM: LEGAL_LIMIT_MM - ROUNDING_MARGIN_MM,
        start_mm: start_mm,
        alert_mm: ALERT_THRESHOLD_MM - ROUNDING_MARGIN_MM,
        MIN_GOOD_ESTIMATE_MM: GOOD_DEPTH_MM - ROUNDING_MARGIN_MM,
        end_mm: end_mm,
        MAX_DEPTH_MM: MAX_DEPTH_MM,
    }
    return Curve(list(output_by_input_mm), list(output_by_input_mm.values()))


def fit_quantile_curve(estimates_mm: Depths, measurements_mm: Depths, quantile: float) -> Curve:
    """Return the line below which `quantile` of `measurements_mm` lie."""
    regression = QuantileRegressor(quantile=quantile, alpha=0)
    regression.fit(estimates_mm[:, None], measurements_mm)
    return Curve([0.0, MAX_DEPTH_MM], regression.predict([[0.0], [MAX_DEPTH_MM]]).tolist())


def fit_tread_logit_offset(non_treads: pd.DataFrame) -> Curve:
    """Raise the tread logit of shallow estimates as far as `NON_TREAD_REJECTION_RATE` allows.

    A bald tread resembles a sidewall, and must be reported as unsafe rather than rejected.
    """
    knots_mm = [LEGAL_LIMIT_MM, ALERT_THRESHOLD_MM]
    for offset in np.linspace(MAX_BALD_LOGIT_OFFSET, 0):
        logits = non_treads.tread_logit + np.interp(non_treads.estimate_mm, knots_mm, [offset, 0])
        if np.mean(logits < 0) >= NON_TREAD_REJECTION_RATE:
            break
    return Curve(knots_mm, [float(offset), 0.0])


def fit_calibration(predictions: pd.DataFrame) -> Calibration:
    """Fit all curves to the columns `is_tread`, `tread_logit`, `estimate_mm` and `measured_mm`."""
    estimates_mm, measurements_mm = (
        predictions[["estimate_mm", "measured_mm"]].dropna().to_numpy().T
    )
    lower_bound, upper_bound = (
        fit_quantile_curve(estimates_mm, measurements_mm, quantile)
        for quantile in INTERVAL_QUANTILES
    )
    return Calibration(
        depth=fit_depth_curve(estimates_mm, measurements_mm),
        lower_bound=lower_bound,
        upper_bound=upper_bound,
        tread_logit_offset=fit_tread_logit_offset(predictions[~predictions.is_tread]),
    )
