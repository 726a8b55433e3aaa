"""Calibration on logits of recorded windows, each from a network that never trained on it.

Windows are combined per clip as in src/analysis/engine/analyzeEngine.ts.
"""

from dataclasses import dataclass

import numpy as np
import pandas as pd
from scipy.optimize import brentq, minimize
from scipy.special import softmax

from training.engine.networks import CONDITIONS, FAULT_CLASSIFICATION

# MIN_ENGINE_PROBABILITY in analyzeEngine.ts.
MIN_ENGINE_PROBABILITY = 0.5
# With the clips that are silent or too short, the total stays below 5%.
TARGET_ENGINE_REJECTION_RATE = 0.03


@dataclass(frozen=True)
class Calibration:
    scale: float
    # Added to the first logit: not an engine for the detector, healthy for the classifier.
    offset: float

    def get_offsets(self, class_count: int) -> list[float]:
        return [self.offset] + [0.0] * (class_count - 1)

    def compute_probabilities(self, logits: np.ndarray) -> np.ndarray:
        return softmax(self.scale * logits + self.get_offsets(logits.shape[1]), axis=1)


def calibrate_detector(rows: pd.DataFrame, logits: np.ndarray) -> Calibration:
    """Return the calibration that rejects `TARGET_ENGINE_REJECTION_RATE` of the engine clips."""

    def compute_margin(offset: float) -> float:
        windows = rows.assign(
            probability=Calibration(1, offset).compute_probabilities(logits)[:, 1]
        )
        clips = windows[windows.label != "not_engine"].groupby("file").probability.mean()
        return clips.quantile(TARGET_ENGINE_REJECTION_RATE) - MIN_ENGINE_PROBABILITY

    return Calibration(1, brentq(compute_margin, -10, 10))


def calibrate_classifier(
    rows: pd.DataFrame, logits: np.ndarray, engine_probabilities: np.ndarray
) -> Calibration:
    """Return the calibration that maximizes the likelihood of the labels, with groups equal."""
    is_labelled = rows.label.isin(CONDITIONS).to_numpy()
    rows, logits = rows[is_labelled], logits[is_labelled]
    weights = pd.Series(engine_probabilities[is_labelled], rows.file)
    weights /= weights.groupby("file").transform("sum")
    clips = rows.groupby("file").first()
    clip_weights = 1 / clips.groupby("group_id").label.transform("size")
    has_fault = np.array([FAULT_CLASSIFICATION.encode_label(label)[1:] for label in clips.label])

    def compute_loss(parameters: np.ndarray) -> float:
        window_probabilities = Calibration(*parameters).compute_probabilities(logits)[:, 1:]
        squares = pd.DataFrame(weights.to_numpy()[:, None] * window_probabilities**2, rows.file)
        probabilities = np.sqrt(squares.groupby("file").sum().to_numpy())
        likelihoods = np.where(has_fault, probabilities, 1 - probabilities)
        return float(np.average(-np.log(likelihoods).sum(axis=1), weights=clip_weights))

    scale, offset = minimize(compute_loss, (1.2, 0.5), method="Nelder-Mead", tol=1e-2).x
    return Calibration(float(scale), float(offset))
