"""The detector's training loop."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from training.paint.backbone import calibrate_normalization
from training.paint.dataset import Photo
from training.paint.losses import Tensors, compute_loss
from training.paint.muon import Muon
from training.paint.sampling import ExampleSampler
from training.paint.schedule import Schedule
from training.paint.targets import build_targets

# Each shard of a batch is drawn and differentiated on its own thread.
SHARD_COUNT = 4
SHARD_SIZE = 8
BACKBONE_LEARNING_RATE = 4e-4
HEAD_LEARNING_RATE = 1.5e-3
WEIGHT_DECAY = 0.05
WEIGHT_AVERAGE_MOMENTUM = 0.997
CHECKPOINT_INTERVAL_STEPS = 100
CALIBRATION_SHARD_COUNT = 5
STATISTICS_SHARD_COUNT = 80
# Depthwise kernels and the output layers have fewer output channels, and train with AdamW.
MIN_MUON_CHANNEL_COUNT = 16


@dataclass(frozen=True)
class VariableGroup:
    variables: list[keras.Variable]
    optimizer: keras.Optimizer
    learning_rate: float


def is_muon_kernel(variable: keras.Variable) -> bool:
    return variable.ndim == 4 and variable.shape[-1] >= MIN_MUON_CHANNEL_COUNT


def create_groups(variables: list[keras.Variable], learning_rate: float) -> list[VariableGroup]:
    """Divides `variables` between Muon and AdamW. Both keep a moving average of the weights."""
    options = {
        "learning_rate": learning_rate,
        "weight_decay": WEIGHT_DECAY,
        "use_ema": True,
        "ema_momentum": WEIGHT_AVERAGE_MOMENTUM,
    }
    kernels = [variable for variable in variables if is_muon_kernel(variable)]
    others = [variable for variable in variables if not is_muon_kernel(variable)]
    groups = [
        VariableGroup(kernels, Muon(**options), learning_rate),
        VariableGroup(others, keras.optimizers.AdamW(beta_2=0.99, **options), learning_rate),
    ]
    for group in groups:
        group.optimizer.build(group.variables)
    return groups


class DetectorTrainer:
    """Trains `detector` on `photos`, its backbone at a lower learning rate than its head."""

    def __init__(
        self, detector: keras.Model, photos: list[Photo], schedule: Schedule, seed: int
    ) -> None:
        self.detector = detector
        self.sampler = ExampleSampler(photos)
        self.schedule = schedule
        self.seed = seed
        backbone = detector.get_layer("backbone")
        images = [self.draw_shard(0, index)[0] for index in range(CALIBRATION_SHARD_COUNT)]
        for model in (backbone, detector):
            calibrate_normalization(model, np.concatenate(images))
        head_layers = [layer for layer in detector.layers if layer is not backbone]
        head_variables = [
            variable for layer in head_layers for variable in layer.trainable_variables
        ]
        self.groups = [
            *create_groups(backbone.trainable_variables, BACKBONE_LEARNING_RATE),
            *create_groups(head_variables, HEAD_LEARNING_RATE),
        ]
        owners = [detector, *(group.optimizer for group in self.groups)]
        self.checkpoint = tf.train.Checkpoint(
            variables=[variable.value for owner in owners for variable in owner.variables]
        )

    def draw_shard(self, step: int, shard_index: int) -> tuple[np.ndarray, Tensors]:
        """Returns images and targets that a resumed run draws identically."""
        rng = np.random.default_rng([self.seed, step, shard_index])
        stage = self.schedule.get_stage(step)
        photos = [self.sampler.draw_example(stage, rng) for _ in range(SHARD_SIZE)]
        targets = [build_targets(photo) for photo in photos]
        images = np.stack([photo.pixels for photo in photos]).astype(np.float32) / 127.5 - 1
        return images, {name: np.stack([target[name] for target in targets]) for name in targets[0]}

    @tf.function
    def compute_gradients(
        self, images: tf.Tensor, targets: Tensors, shard_index: int
    ) -> tuple[tf.Tensor, list]:
        # Graphs that run concurrently must not share the names of their temporary variables.
        with tf.name_scope(f"shard_{shard_index}"):
            with tf.GradientTape() as tape:
                loss = compute_loss(targets, self.detector(images, training=True))
            return loss, tape.gradient(loss, [group.variables for group in self.groups])

    def process_shard(self, step: int, shard_index: int) -> tuple[tf.Tensor, list]:
        return self.compute_gradients(*self.draw_shard(step, shard_index), shard_index)

    @tf.function
    def apply_gradients(self, shard_gradients: tuple[list], rate_factor: tf.Tensor) -> None:
        gradient_groups = tf.nest.map_structure(lambda *parts: tf.add_n(parts), *shard_gradients)
        for group, gradients in zip(self.groups, gradient_groups, strict=True):
            group.optimizer.learning_rate.assign(group.learning_rate * rate_factor)
            group.optimizer.apply(gradients)

    def train_until(self, last_step: int, checkpoint_directory: Path) -> None:
        """Trains up to `last_step`, from the latest checkpoint that does not exceed it."""
        saved_steps = [int(path.stem) for path in checkpoint_directory.glob("*.index")]
        resumable_steps = [step for step in saved_steps if step <= last_step]
        if resumable_steps:
            self.checkpoint.read(str(checkpoint_directory / str(max(resumable_steps))))
        losses: list[tf.Tensor] = []
        with ThreadPoolExecutor(SHARD_COUNT) as executor:
            for step in range(int(self.groups[0].optimizer.iterations) + 1, last_step + 1):
                results = executor.map(partial(self.process_shard, step), range(SHARD_COUNT))
                shard_losses, shard_gradients = zip(*results, strict=True)
                rate_factor = self.schedule.get_learning_rate_factor(step)
                self.apply_gradients(shard_gradients, tf.constant(rate_factor))
                losses.extend(shard_losses)
                if step % CHECKPOINT_INTERVAL_STEPS == 0 or step == last_step:
                    self.checkpoint.write(str(checkpoint_directory / str(step)))
                    print(f"step={step}/{last_step} loss={np.mean(losses):.3f}", flush=True)
                    losses.clear()

    def load_averaged_weights(self) -> None:
        """Loads the moving average of the weights and recomputes the normalization for it."""
        for group in self.groups:
            group.optimizer.finalize_variable_values(group.variables)
        update_statistics = tf.function(lambda images: self.detector(images, training=True))
        for shard_index in range(STATISTICS_SHARD_COUNT):
            update_statistics(self.draw_shard(self.schedule.step_count, shard_index)[0])

    def run_training(self, checkpoint_directory: Path) -> None:
        """Runs `schedule`. Schedules share the constant steps' checkpoints, but not the decay's."""
        constant_step_count = self.schedule.constant_step_count
        decay_name = f"decay-{constant_step_count}-{self.schedule.step_count}"
        self.train_until(constant_step_count, checkpoint_directory / "constant")
        self.train_until(self.schedule.step_count, checkpoint_directory / decay_name)
        self.load_averaged_weights()
