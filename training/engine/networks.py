"""The trainable networks: an engine detector and a fault classifier over window statistics."""

from collections.abc import Callable
from dataclasses import dataclass

import keras
import numpy as np
import pandas as pd
import tensorflow as tf

from training.engine.dataset import Dataset, SamplingWeights, compute_sampling_probabilities

# In the order of ENGINE_ISSUES in src/domain/engine/engine.ts.
FAULTS = ("knock", "belt", "bearing", "valve", "misfire")
# Labels that usually sound like one of the faults, with that fault and the target of its output.
RELATED_FAULT_TARGETS = {"low_oil": ("knock", 0.8), "power_steering": ("bearing", 0.6)}

MAX_STANDARD_SCORE = 5.0
HIDDEN_DROPOUT_RATE = 0.2
BATCH_SIZE = 128
STEP_COUNT = 3000
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.4
MAX_MIXUP_FRACTION = 0.5


@dataclass(frozen=True)
class Task:
    name: str
    # Maps rows to one column per independent yes-or-no output.
    encode_targets: Callable[[pd.DataFrame], np.ndarray]
    sampling: SamplingWeights
    hidden_unit_count: int
    input_dropout_rate: float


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
            "recorded": 0.4,
            "augmented": 0.9,
            "simulated": 0.3,
            "synthesized": 0.8,
            "ambient": 0.6,
        },
        source_balance=0,
    ),
    hidden_unit_count=64,
    input_dropout_rate=0.2,
)
FAULT_CLASSIFICATION = Task(
    name="classifier",
    encode_targets=encode_fault_targets,
    sampling=SamplingWeights(
        by_label={
            "healthy": 3,
            "knock": 1.5,
            "belt": 1,
            "bearing": 0.8,
            "valve": 0.4,
            "misfire": 0.6,
            "low_oil": 0.8,
            "power_steering": 0.5,
        },
        by_origin={"recorded": 1.2, "augmented": 0.9, "simulated": 0.8, "synthesized": 0.04},
        source_balance=0.2,
    ),
    hidden_unit_count=128,
    input_dropout_rate=0.4,
)


def build_network(engine_statistics: np.ndarray, output_count: int, task: Task) -> keras.Model:
    """Return a network from statistics to logits, standardized on `engine_statistics`."""
    return keras.Sequential(
        [
            keras.Input(engine_statistics.shape[1:]),
            # These three layers clip the standard score, so no outlying statistic dominates.
            keras.layers.Normalization(
                mean=engine_statistics.mean(axis=0).tolist(),
                variance=(engine_statistics.var(axis=0) * MAX_STANDARD_SCORE**2).tolist(),
            ),
            keras.layers.Activation("hard_tanh"),
            keras.layers.Rescaling(MAX_STANDARD_SCORE),
            keras.layers.Dropout(task.input_dropout_rate),
            keras.layers.Dense(task.hidden_unit_count, activation="relu"),
            keras.layers.Dropout(HIDDEN_DROPOUT_RATE),
            keras.layers.Dense(output_count),
        ]
    )


def create_batches(dataset: Dataset, task: Task, seed: int) -> tf.data.Dataset:
    """Return weighted random batches, with each example blended toward another (mixup)."""
    probabilities = compute_sampling_probabilities(dataset.rows, task.sampling)
    generator = np.random.default_rng(seed)
    shape = (STEP_COUNT, BATCH_SIZE)
    row_indices = generator.choice(len(probabilities), shape, p=probabilities)
    fractions = MAX_MIXUP_FRACTION * generator.random((*shape, 1), np.float32)
    # As variables, the arrays are not copied into the graph of the input pipeline.
    statistics = tf.Variable(dataset.statistics)
    targets = tf.Variable(task.encode_targets(dataset.rows).astype(np.float32))

    def create_batch(indices: tf.Tensor, fraction: tf.Tensor) -> tuple[tf.Tensor, ...]:
        batch = (tf.gather(statistics, indices), tf.gather(targets, indices))
        return tuple(rows + fraction * (tf.reverse(rows, [0]) - rows) for rows in batch)

    return tf.data.Dataset.from_tensor_slices((row_indices, fractions)).map(create_batch)


def train_network(dataset: Dataset, task: Task, seed: int) -> keras.Model:
    keras.utils.set_random_seed(seed)
    engines = dataset.select_rows(dataset.rows.label != "not_engine")
    network = build_network(engines.statistics, task.encode_targets(dataset.rows).shape[1], task)
    learning_rate = keras.optimizers.schedules.CosineDecay(LEARNING_RATE, STEP_COUNT)
    network.compile(
        keras.optimizers.AdamW(learning_rate, weight_decay=WEIGHT_DECAY, beta_2=0.99),
        keras.losses.BinaryCrossentropy(from_logits=True),
        steps_per_execution=100,
    )
    network.fit(create_batches(dataset, task, seed), shuffle=False, verbose=0)
    return network
