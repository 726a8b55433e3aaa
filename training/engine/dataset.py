"""The exported windows, their statistics, and the frequency with which training draws each."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pandas as pd
import tensorflow as tf

from training.engine.model_input import INPUT_LENGTH, read_input_batches
from training.engine.sound_statistics import compute_statistics

ORIGINS = ("recorded", "augmented", "simulated", "synthesized")
REAL_ORIGINS = ("recorded", "augmented")
# A label with this many groups has its real windows weighted by half, in favor of simulated ones.
HALF_WEIGHT_GROUP_COUNT = 10


@dataclass(frozen=True)
class Dataset:
    """One row of `rows` and of `statistics` per window."""

    rows: pd.DataFrame
    statistics: np.ndarray

    def select_rows(self, mask: pd.Series) -> "Dataset":
        return Dataset(self.rows[mask], self.statistics[mask.to_numpy()])


def load_statistics(records_path: Path, cache_path: Path) -> np.ndarray:
    if not cache_path.exists():
        input_spec = tf.TensorSpec((None, INPUT_LENGTH))
        compute_batch = tf.function(compute_statistics, input_signature=[input_spec])
        batches = [compute_batch(batch) for batch in read_input_batches(records_path, 16)]
        np.save(cache_path, np.concatenate(batches))
    return np.load(cache_path)


def load_dataset(
    dataset_directory: Path, cache_directory: Path, licence_tiers: Sequence[str]
) -> Dataset:
    rows = pd.concat(
        [
            pd.read_csv(dataset_directory / f"{origin}.csv").assign(origin=origin)
            for origin in ORIGINS
        ],
        ignore_index=True,
    )
    statistics = [
        load_statistics(dataset_directory / f"{origin}.bin", cache_directory / f"{origin}.npy")
        for origin in ORIGINS
    ]
    is_permitted = rows.licence_tier.isin(licence_tiers) | (rows.origin == "synthesized")
    return Dataset(rows, np.concatenate(statistics)).select_rows(is_permitted)


def compute_sampling_probabilities(
    rows: pd.DataFrame, label_weights: Mapping[str, float], origin_weights: Mapping[str, float]
) -> np.ndarray:
    """Balance labels, then origins within a label, then groups within an origin."""
    weights = 1 / rows.groupby(["origin", "label", "group_id"], dropna=False).label.transform(
        "size"
    )
    weights /= weights.groupby([rows.origin, rows.label]).transform("sum")
    weights *= rows.origin.map(origin_weights)
    group_counts = rows.groupby("label").group_id.transform("nunique")
    real_weights = group_counts / (group_counts + HALF_WEIGHT_GROUP_COUNT)
    weights *= real_weights.where(rows.origin.isin(REAL_ORIGINS), 1)
    weights /= weights.groupby(rows.label).transform("sum")
    weights *= rows.label.map(label_weights).fillna(0)
    return (weights / weights.sum()).to_numpy()
