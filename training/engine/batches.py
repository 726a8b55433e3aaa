"""Random training batches of standardized statistics."""

import numpy as np
import pandas as pd
import tensorflow as tf

from training.engine.dataset import Dataset, compute_sampling_probabilities
from training.engine.tasks import Task

BATCH_SIZE = 128
BATCH_COUNT = 3000
MAX_MIXUP_FRACTION = 0.5
VEHICLE_OFFSET_COUNT = 8192


def draw_vehicle_offsets(
    dataset: Dataset, scale: float, generator: np.random.Generator
) -> np.ndarray:
    """Return random multiples of the difference between the mean statistics of two healthy groups.

    Such a difference comes from the vehicle, the room and the microphone, and not from a fault. A
    network that trains with it added to every example relies less on those traits.
    """
    rows = dataset.rows
    healthy = dataset.select_rows((rows.origin == "recorded") & (rows.label == "healthy"))
    group_means = pd.DataFrame(healthy.statistics).groupby(healthy.rows.group_id.to_numpy()).mean()
    first, second = generator.choice(group_means.to_numpy(), (2, VEHICLE_OFFSET_COUNT))
    factors = scale * generator.standard_normal((VEHICLE_OFFSET_COUNT, 1), np.float32)
    return factors * (first - second)


def apply_mixup(batch: tf.Tensor, fractions: tf.Tensor) -> tf.Tensor:
    """Blend each row of `batch` toward another by its value in `fractions`."""
    return batch + fractions * (tf.reverse(batch, [0]) - batch)


def create_batches(dataset: Dataset, task: Task, generator: np.random.Generator) -> tf.data.Dataset:
    """Return weighted random batches of inputs and targets, with mixup and vehicle offsets."""
    probabilities = compute_sampling_probabilities(dataset.rows, task.sampling)
    shape = (BATCH_COUNT, BATCH_SIZE)
    draws = (
        generator.choice(len(probabilities), shape, p=probabilities),
        MAX_MIXUP_FRACTION * generator.random((*shape, 1), np.float32),
        generator.integers(VEHICLE_OFFSET_COUNT, size=shape),
    )
    # As variables, the arrays are not copied into the graph of the input pipeline.
    statistics = tf.Variable(dataset.statistics)
    targets = tf.Variable(task.encode_targets(dataset.rows).astype(np.float32))
    offsets = tf.Variable(draw_vehicle_offsets(dataset, task.vehicle_offset_scale, generator))

    def create_batch(
        row_indices: tf.Tensor, fractions: tf.Tensor, offset_indices: tf.Tensor
    ) -> tuple[tf.Tensor, tf.Tensor]:
        inputs = apply_mixup(tf.gather(statistics, row_indices), fractions)
        return (
            inputs + tf.gather(offsets, offset_indices),
            apply_mixup(tf.gather(targets, row_indices), fractions),
        )

    return tf.data.Dataset.from_tensor_slices(draws).map(create_batch)
