"""The trainable stage of the model: an ensemble of small networks over window statistics."""

import keras
import numpy as np

from training.engine.batches import BATCH_COUNT, create_batches
from training.engine.dataset import Dataset
from training.engine.tasks import Task

NETWORK_COUNT = 4
HIDDEN_UNIT_COUNT = 128
HIDDEN_DROPOUT_RATE = 0.2
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.55


def build_standardizer(engine_statistics: np.ndarray, max_standard_score: float) -> keras.Model:
    """Return a map from statistics to their clipped standard scores among `engine_statistics`."""
    return keras.Sequential(
        [
            keras.Input(engine_statistics.shape[1:]),
            keras.layers.Normalization(
                mean=engine_statistics.mean(axis=0).tolist(),
                variance=(engine_statistics.var(axis=0) * max_standard_score**2).tolist(),
            ),
            keras.layers.Activation("hard_tanh"),
            keras.layers.Rescaling(max_standard_score),
        ]
    )


def train_network(standardized: Dataset, task: Task, generator: np.random.Generator) -> keras.Model:
    """Return a network from standard scores to logits."""
    network = keras.Sequential(
        [
            keras.Input(standardized.statistics.shape[1:]),
            keras.layers.Dropout(task.input_dropout_rate),
            keras.layers.Dense(HIDDEN_UNIT_COUNT, activation="relu"),
            keras.layers.Dropout(HIDDEN_DROPOUT_RATE),
            keras.layers.Dense(task.encode_targets(standardized.rows).shape[1]),
        ]
    )
    learning_rate = keras.optimizers.schedules.CosineDecay(LEARNING_RATE, BATCH_COUNT)
    network.compile(
        keras.optimizers.AdamW(learning_rate, weight_decay=WEIGHT_DECAY, beta_2=0.99),
        keras.losses.BinaryCrossentropy(from_logits=True),
        steps_per_execution=100,
    )
    network.fit(create_batches(standardized, task, generator), shuffle=False, verbose=0)
    return network


def train_ensemble(dataset: Dataset, task: Task, seed: int) -> keras.Model:
    """Return a model from statistics to the mean logits of `NETWORK_COUNT` networks."""
    keras.utils.set_random_seed(seed)
    generator = np.random.default_rng(seed)
    engines = dataset.select_rows(dataset.rows.label != "not_engine")
    standardizer = build_standardizer(engines.statistics, task.max_standard_score)
    standardized = Dataset(dataset.rows, standardizer(dataset.statistics).numpy())
    networks = [train_network(standardized, task, generator) for _ in range(NETWORK_COUNT)]

    statistics = keras.Input(dataset.statistics.shape[1:])
    standard_scores = standardizer(statistics)
    logits = keras.layers.Average()([network(standard_scores) for network in networks])
    return keras.Model(statistics, logits, name=task.name)
