"""The 80% interval of the lowest zone's depth, fitted to out-of-fold estimates."""

from dataclasses import dataclass

import numpy as np
import pandas as pd
import tensorflow as tf
from numpy.typing import NDArray
from sklearn.linear_model import QuantileRegressor

Depths = NDArray[np.floating]

MAX_DEPTH_MM = 9.0
# Wider than 80%, because each photo session has its own bias, which lowers coverage on new ones.
INTERVAL_QUANTILES = (0.085, 0.915)
# The estimate at which the lower bound rounds to 3.0 mm. The 10% quantile of the measurements rises
# steeply below it, which a line misses. It is chosen on all folds, because one fold holds nearly
# all the worn tires that are overestimated.
KNEE_ESTIMATE_MM = 4.9
KNEE_LOWER_BOUND_MM = 2.95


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
    """Curves over the estimate of the lowest zone."""

    lower_bound: Curve
    upper_bound: Curve


def fit_quantile_line(estimates_mm: Depths, measurements_mm: Depths, quantile: float) -> Curve:
    """Return the line below which `quantile` of `measurements_mm` lie."""
    regression = QuantileRegressor(quantile=quantile, alpha=0)
    regression.fit(estimates_mm[:, None], measurements_mm)
    return Curve([0.0, MAX_DEPTH_MM], regression.predict([[0.0], [MAX_DEPTH_MM]]).tolist())


def fit_calibration(predictions: pd.DataFrame) -> Calibration:
    """Fit both bounds to the columns `estimate_mm` and `measured_mm`."""
    estimates_mm, measurements_mm = (
        predictions[["estimate_mm", "measured_mm"]].dropna().to_numpy().T
    )
    lower_line, upper_line = (
        fit_quantile_line(estimates_mm, measurements_mm, quantile)
        for quantile in INTERVAL_QUANTILES
    )
    first_mm, last_mm = lower_line.outputs
    lower_bound = Curve(
        [0.0, KNEE_ESTIMATE_MM, MAX_DEPTH_MM], [first_mm, KNEE_LOWER_BOUND_MM, last_mm]
    )
    return Calibration(lower_bound, upper_bound=upper_line)
