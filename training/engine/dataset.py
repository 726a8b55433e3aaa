"""The exported windows, their statistics, and the frequency with which training draws each."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pandas as pd
import tensorflow as tf

from training.engine.cache import compute_cache_key, list_module_paths
from training.engine.model_input import INPUT_LENGTH, read_input_batches
from training.engine.sound_statistics import compute_statistics

ORIGINS = ("recorded", "augmented", "simulated", "synthesized", "ambient")
REAL_ORIGINS = ("recorded", "augmented")
# These windows derive from no clip of the dataset, so they have no licence tier.
EXTERNAL_ORIGINS = ("synthesized", "ambient")
# A label with this many groups has its real windows weighted by half, in favor of simulated ones.
HALF_WEIGHT_GROUP_COUNT = 10
STATISTICS_MODULES = ("model_input", "order_tracking", "signal_ops", "sound_statistics")


@dataclass(frozen=True)
class Dataset:
    """One row of `rows` and of `statistics` per window."""

    rows: pd.DataFrame
    statistics: np.ndarray

    def select_rows(self, mask: pd.Series) -> "Dataset":
        return Dataset(self.rows[mask], self.statistics[mask.to_numpy()])


@dataclass(frozen=True)
class SamplingWeights:
    """Relative frequencies with which training draws windows."""

    # A label or origin that is absent is never drawn.
    by_label: Mapping[str, float]
    by_origin: Mapping[str, float]
    # At 0 the groups of a label are drawn equally often, and at 1 its sources are.
    source_balance: float


def load_statistics(records_path: Path, cache_directory: Path) -> np.ndarray:
    cache_key = compute_cache_key([records_path, *list_module_paths(*STATISTICS_MODULES)])
    cache_path = cache_directory / f"{records_path.stem}-{cache_key}.npy"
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
        load_statistics(dataset_directory / f"{origin}.bin", cache_directory) for origin in ORIGINS
    ]
    is_permitted = rows.licence_tier.isin(licence_tiers) | rows.origin.isin(EXTERNAL_ORIGINS)
    return Dataset(rows, np.concatenate(statistics)).select_rows(is_permitted)


def compute_sampling_probabilities(rows: pd.DataFrame, sampling: SamplingWeights) -> np.ndarray:
    """Balance labels, then origins within a label, then sources and groups within an origin."""
    by_group = rows.groupby(["origin", "label", "group_id"], dropna=False)
    by_source = rows.groupby(["origin", "label", "source"], dropna=False)
    weights = 1 / by_group.label.transform("size")
    weights /= by_source.group_id.transform("nunique").clip(lower=1) ** sampling.source_balance
    weights /= weights.groupby([rows.origin, rows.label]).transform("sum")
    weights *= rows.origin.map(sampling.by_origin).fillna(0)
    is_real = rows.origin.isin(REAL_ORIGINS)
    group_counts = rows.group_id.where(is_real).groupby(rows.label).transform("nunique")
    weights *= (group_counts / (group_counts + HALF_WEIGHT_GROUP_COUNT)).where(is_real, 1)
    weights /= weights.groupby(rows.label).transform("sum")
    weights *= rows.label.map(sampling.by_label).fillna(0)
    return (weights / weights.sum()).to_numpy()
