"""The detector's training loop."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from training.common.backbone import calibrate_normalization
from training.paint.dataset import Photo
from training.paint.losses import Tensors, compute_loss
from training.paint.sampling import ExampleSampler
from training.paint.schedule import AVERAGED_STEPS, STEP_COUNT, get_learning_rate_factor, get_stage
from training.paint.targets import build_targets

# Each shard of a batch is drawn and differentiated on its own thread.
SHARD_COUNT = 2
SHARD_SIZE = 8
BACKBONE_LEARNING_RATE = 3e-4
HEAD_LEARNING_RATE = 2e-3
WEIGHT_DECAY = 0.05
WEIGHT_AVERAGE_MOMENTUM = 0.998
CHECKPOINT_INTERVAL_STEPS = 200
STATISTICS_SHARD_COUNT = 100


def create_optimizer(variables: list[keras.Variable]) -> keras.Optimizer:
    optimizer = keras.optimizers.AdamW(
        weight_decay=WEIGHT_DECAY,
        beta_2=0.99,
        use_ema=True,
        ema_momentum=WEIGHT_AVERAGE_MOMENTUM,
    )
    optimizer.build(variables)
    return optimizer


class DetectorTrainer:
    """Trains `detector` on `photos`, with one optimizer for its backbone and one for its head."""

    def __init__(self, detector: keras.Model, photos: list[Photo], seed: int) -> None:
        self.detector = detector
        self.sampler = ExampleSampler(photos)
        self.seed = seed
        backbone = detector.get_layer("backbone")
        calibration_images = [self.draw_shard(0, shard_index)[0] for shard_index in range(6)]
        calibrate_normalization(backbone, np.concatenate(calibration_images))
        head_layers = [layer for layer in detector.layers if layer is not backbone]
        self.variable_groups = [
            backbone.trainable_variables,
            [variable for layer in head_layers for variable in layer.trainable_variables],
        ]
        self.optimizers = [create_optimizer(variables) for variables in self.variable_groups]
        owners = [detector, *self.optimizers]
        self.checkpoint = tf.train.Checkpoint(
            variables=[variable.value for owner in owners for variable in owner.variables]
        )

    def draw_shard(self, step: int, shard_index: int) -> tuple[np.ndarray, Tensors]:
        """Returns images and targets that a resumed run draws identically."""
        rng = np.random.default_rng([self.seed, step, shard_index])
        stage = get_stage(step)
        photos = [self.sampler.draw_example(stage, rng) for _ in range(SHARD_SIZE)]
        targets = [build_targets(photo, stage.surroundings_radius) for photo in photos]
        images = np.stack([photo.pixels for photo in photos]).astype(np.float32) / 127.5 - 1
        return images, {name: np.stack([target[name] for target in targets]) for name in targets[0]}

    @tf.function
    def compute_gradients(
        self, images: tf.Tensor, targets: Tensors, size_loss_weight: float, shard_index: int
    ) -> tuple[tf.Tensor, list]:
        # Graphs that run concurrently must not share the names of their temporary variables.
        with tf.name_scope(f"shard_{shard_index}"):
            with tf.GradientTape() as tape:
                loss = compute_loss(targets, self.detector(images, training=True), size_loss_weight)
            return loss, tape.gradient(loss, self.variable_groups)

    def process_shard(self, step: int, shard_index: int) -> tuple[tf.Tensor, list]:
        images, targets = self.draw_shard(step, shard_index)
        return self.compute_gradients(
            images, targets, get_stage(step).size_loss_weight, shard_index
        )

    @tf.function
    def apply_gradients(self, shard_gradients: tuple[list], rate_factor: tf.Tensor) -> None:
        gradient_groups = tf.nest.map_structure(lambda *parts: tf.add_n(parts), *shard_gradients)
        rates = (BACKBONE_LEARNING_RATE, HEAD_LEARNING_RATE)
        for optimizer, gradients, rate in zip(self.optimizers, gradient_groups, rates, strict=True):
            optimizer.learning_rate.assign(rate * rate_factor)
            optimizer.apply(gradients)

    def load_averaged_weights(self, checkpoint_directory: Path) -> None:
        """Loads the mean of the moving averages at `AVERAGED_STEPS` and renormalizes it."""
        snapshots = []
        for step in AVERAGED_STEPS:
            self.checkpoint.restore(str(checkpoint_directory / f"ckpt-{step}"))
            for optimizer, variables in zip(self.optimizers, self.variable_groups, strict=True):
                optimizer.finalize_variable_values(variables)
            snapshots.append(self.detector.get_weights())
        self.detector.set_weights([np.mean(values, 0) for values in zip(*snapshots, strict=True)])
        update_statistics = tf.function(lambda images: self.detector(images, training=True))
        for shard_index in range(STATISTICS_SHARD_COUNT):
            update_statistics(self.draw_shard(STEP_COUNT, shard_index)[0])

    def run_training(self, checkpoint_directory: Path) -> None:
        """Trains from the last checkpoint in `checkpoint_directory` up to `STEP_COUNT`."""
        manager = tf.train.CheckpointManager(
            self.checkpoint, checkpoint_directory, max_to_keep=None
        )
        manager.restore_or_initialize()
        losses: list[tf.Tensor] = []
        with ThreadPoolExecutor(SHARD_COUNT) as executor:
            for step in range(int(self.optimizers[0].iterations) + 1, STEP_COUNT + 1):
                results = executor.map(partial(self.process_shard, step), range(SHARD_COUNT))
                shard_losses, shard_gradients = zip(*results, strict=True)
                self.apply_gradients(shard_gradients, tf.constant(get_learning_rate_factor(step)))
                losses.extend(shard_losses)
                if step % CHECKPOINT_INTERVAL_STEPS == 0:
                    manager.save(step)
                    print(f"step={step}/{STEP_COUNT} loss={np.mean(losses):.3f}", flush=True)
                    losses.clear()
        self.load_averaged_weights(checkpoint_directory)
