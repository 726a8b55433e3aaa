"""Calibration on logits of recorded windows, each from a network that never trained on it.

Windows are combined per clip as in src/analysis/engine/analyzeEngine.ts.
"""

from dataclasses import dataclass
from typing import TypeAlias

import keras
import numpy as np
import pandas as pd
from scipy.optimize import brentq, minimize
from scipy.special import expit

from training.engine.tasks import FAULTS, encode_faults

# MIN_ENGINE_PROBABILITY in analyzeEngine.ts.
MIN_ENGINE_PROBABILITY = 0.5
# With the clips that are silent or too short, the total is about 5%.
TARGET_ENGINE_REJECTION_RATE = 0.03
# The assumed share of healthy engines among those that users check.
HEALTHY_PRIOR = 0.6
# Keeps the logarithm of a likelihood finite.
MIN_LIKELIHOOD = 1e-6

Logits: TypeAlias = np.ndarray | keras.KerasTensor


@dataclass(frozen=True)
class Calibration:
    """Beta calibration: one slope for very negative logits and another for very positive ones.

    With a single slope, the faults that the model misses would also weaken those that it detects.
    """

    offset: float
    negative_slope: float = 1
    positive_slope: float = 1

    def compute_probabilities(self, logits: np.ndarray) -> np.ndarray:
        softplus = np.logaddexp(0, logits.astype(np.float64))
        return expit(self.combine_terms(logits, softplus))

    def combine_terms(self, logits: Logits, softplus: Logits) -> Logits:
        """Return the calibrated logits, given `logits` and their softplus."""
        slope_increase = self.positive_slope - self.negative_slope
        return self.negative_slope * logits + slope_increase * softplus + self.offset


def calibrate_detector(rows: pd.DataFrame, logits: np.ndarray) -> Calibration:
    """Return the calibration that rejects `TARGET_ENGINE_REJECTION_RATE` of the engine clips."""

    def compute_margin(offset: float) -> float:
        windows = rows.assign(probability=Calibration(offset).compute_probabilities(logits)[:, 0])
        clips = windows[windows.label != "not_engine"].groupby("file").probability.mean()
        return clips.quantile(TARGET_ENGINE_REJECTION_RATE) - MIN_ENGINE_PROBABILITY

    return Calibration(brentq(compute_margin, -10, 10))


def calibrate_classifier(
    rows: pd.DataFrame, logits: np.ndarray, engine_probabilities: np.ndarray
) -> Calibration:
    """Return the calibration that maximizes the likelihood of the labels.

    The faults share it, because most of them have too few sources for their own. Healthy engines
    weigh `HEALTHY_PRIOR` of the total, since their share of the dataset is arbitrary.
    """
    is_labelled = rows.label.isin(("healthy", *FAULTS)).to_numpy()
    rows, logits = rows[is_labelled], logits[is_labelled]
    weights = pd.Series(engine_probabilities[is_labelled], rows.file)
    weights /= weights.groupby("file").transform("sum")
    clips = rows.groupby("file").first()
    clip_weights = 1 / clips.groupby(["group_id", "label"]).label.transform("size")
    is_healthy = clips.label == "healthy"
    clip_weights /= clip_weights.groupby(is_healthy).transform("sum")
    clip_weights *= np.where(is_healthy, HEALTHY_PRIOR, 1 - HEALTHY_PRIOR)
    has_fault = encode_faults(clips)

    def compute_loss(parameters: np.ndarray) -> float:
        window_probabilities = Calibration(*parameters).compute_probabilities(logits)
        squares = pd.DataFrame(weights.to_numpy()[:, None] * window_probabilities**2, rows.file)
        probabilities = np.sqrt(squares.groupby("file").sum().to_numpy())
        likelihoods = np.where(has_fault, probabilities, 1 - probabilities).clip(MIN_LIKELIHOOD)
        return float(np.average(-np.log(likelihoods).sum(axis=1), weights=clip_weights))

    return Calibration(*minimize(compute_loss, (0, 1, 1), tol=1e-3).x.tolist())
