"""The two tasks of the model, engine detection and fault classification, and their settings."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import pandas as pd

from training.engine.dataset import SamplingWeights

# In the order of ENGINE_ISSUES in src/domain/engine/engine.ts.
FAULTS = ("knock", "belt", "bearing", "valve", "misfire")
# Labels that usually sound like one of the faults, with that fault and the target of its output.
RELATED_FAULT_TARGETS = {"low_oil": ("knock", 0.8), "power_steering": ("bearing", 0.6)}


@dataclass(frozen=True)
class Task:
    name: str
    # Maps rows to one column per independent yes-or-no output.
    encode_targets: Callable[[pd.DataFrame], np.ndarray]
    sampling: SamplingWeights
    # Inputs are clipped at this many standard deviations, so that no outlying statistic dominates.
    max_standard_score: float
    input_dropout_rate: float
    # The standard deviation of the factor on each offset in `draw_vehicle_offsets`.
    vehicle_offset_scale: float


def encode_engine_presence(rows: pd.DataFrame) -> np.ndarray:
    return (rows.label != "not_engine").to_numpy()[:, None]


def encode_faults(rows: pd.DataFrame) -> np.ndarray:
    return np.stack([(rows.label == fault) | (rows.second_label == fault) for fault in FAULTS], 1)


def encode_fault_targets(rows: pd.DataFrame) -> np.ndarray:
    targets = encode_faults(rows).astype(np.float32)
    for label, (fault, target) in RELATED_FAULT_TARGETS.items():
        targets[(rows.label == label).to_numpy(), FAULTS.index(fault)] = target
    return targets


ENGINE_DETECTION = Task(
    name="detector",
    encode_targets=encode_engine_presence,
    sampling=SamplingWeights(
        # Faulty engines weigh most: they sound least like an engine, and a rejection hides a fault.
        by_label={
            "healthy": 4,
            "knock": 1.5,
            "belt": 3,
            "bearing": 4,
            "valve": 0.3,
            "misfire": 0.5,
            "low_oil": 0.9,
            "power_steering": 1.2,
            "other_fault": 0.9,
            "not_engine": 7,
        },
        by_origin={
            "recorded": 1,
            "augmented": 0.9,
            "simulated": 0.3,
            "synthesized": 0.8,
            "ambient": 0.6,
        },
        source_balance=0.2,
    ),
    max_standard_score=5,
    input_dropout_rate=0.2,
    vehicle_offset_scale=0.2,
)
FAULT_CLASSIFICATION = Task(
    name="classifier",
    encode_targets=encode_fault_targets,
    sampling=SamplingWeights(
        by_label={
            "healthy": 10,
            "knock": 1.5,
            "belt": 1,
            "bearing": 0.8,
            "valve": 0.4,
            "misfire": 1.2,
            "low_oil": 0.6,
            "power_steering": 0.4,
        },
        by_origin={"recorded": 1.5, "augmented": 0.9, "simulated": 1.2, "synthesized": 0.04},
        source_balance=0.4,
    ),
    max_standard_score=2.5,
    input_dropout_rate=0.3,
    vehicle_offset_scale=0.4,
)
