"""The trainable networks: an engine detector and a fault classifier over window statistics."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

import keras
import numpy as np
import tensorflow as tf

from training.engine.dataset import Dataset, compute_sampling_probabilities

# The faults are in the order of ENGINE_ISSUES in src/domain/engine/engine.ts.
CONDITIONS = ("healthy", "knock", "belt", "bearing", "valve", "misfire")

HIDDEN_UNIT_COUNT = 64
MAX_STANDARD_SCORE = 5.0
DROPOUT_RATE = 0.2
BATCH_SIZE = 128
STEP_COUNT = 800
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 1.0
MAX_MIXUP_FRACTION = 0.5


@dataclass(frozen=True)
class Task:
    name: str
    encode_label: Callable[[str], list[bool]]
    # Relative sampling frequencies. A label that is absent is never drawn.
    label_weights: Mapping[str, float]
    origin_weights: Mapping[str, float]


ENGINE_DETECTION = Task(
    name="detector",
    encode_label=lambda label: [label == "not_engine", label != "not_engine"],
    # Faulty engines weigh most: they sound least like an engine, and a rejection hides the fault.
    label_weights={
        "healthy": 3,
        "knock": 1.5,
        "belt": 2,
        "bearing": 2,
        "valve": 0.3,
        "misfire": 0.5,
        "other_fault": 2,
        "not_engine": 6,
    },
    origin_weights={"recorded": 0.1, "augmented": 0.9, "simulated": 0.1, "synthesized": 0.15},
)
FAULT_CLASSIFICATION = Task(
    name="classifier",
    encode_label=lambda label: [label == condition for condition in CONDITIONS],
    label_weights={
        "healthy": 3,
        "knock": 1.5,
        "belt": 1,
        "bearing": 0.8,
        "valve": 0.4,
        "misfire": 0.4,
    },
    origin_weights={"recorded": 0.3, "augmented": 0.7, "simulated": 0.2, "synthesized": 0.04},
)


def build_network(engine_statistics: np.ndarray, class_count: int) -> keras.Model:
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
            keras.layers.Dropout(DROPOUT_RATE),
            keras.layers.Dense(HIDDEN_UNIT_COUNT, activation="relu"),
            keras.layers.Dropout(DROPOUT_RATE),
            keras.layers.Dense(class_count),
        ]
    )


def create_batches(dataset: Dataset, task: Task, seed: int) -> tf.data.Dataset:
    """Return weighted random batches, with each example blended toward another (mixup)."""
    probabilities = compute_sampling_probabilities(
        dataset.rows, task.label_weights, task.origin_weights
    )
    generator = np.random.default_rng(seed)
    row_indices = generator.choice(len(probabilities), (STEP_COUNT, BATCH_SIZE), p=probabilities)
    fractions = MAX_MIXUP_FRACTION * generator.random((STEP_COUNT, BATCH_SIZE, 1), np.float32)
    # As variables, the arrays are not copied into the graph of the input pipeline.
    statistics = tf.Variable(dataset.statistics)
    targets = tf.Variable(
        np.array([task.encode_label(label) for label in dataset.rows.label], np.float32)
    )

    def create_batch(indices: tf.Tensor, fraction: tf.Tensor) -> tuple[tf.Tensor, ...]:
        batch = (tf.gather(statistics, indices), tf.gather(targets, indices))
        return tuple(rows + fraction * (tf.reverse(rows, [0]) - rows) for rows in batch)

    return tf.data.Dataset.from_tensor_slices((row_indices, fractions)).map(create_batch)


def train_network(dataset: Dataset, task: Task, seed: int) -> keras.Model:
    keras.utils.set_random_seed(seed)
    engines = dataset.select_rows(dataset.rows.label != "not_engine")
    network = build_network(engines.statistics, len(task.encode_label("healthy")))
    learning_rate = keras.optimizers.schedules.CosineDecay(LEARNING_RATE, STEP_COUNT)
    network.compile(
        keras.optimizers.AdamW(learning_rate, weight_decay=WEIGHT_DECAY, beta_2=0.99),
        keras.losses.CategoricalCrossentropy(from_logits=True),
        steps_per_execution=100,
    )
    network.fit(create_batches(dataset, task, seed), shuffle=False, verbose=0)
    return network
