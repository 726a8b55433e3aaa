"""The training loop of one branch, which leaves out one fold and resumes from its checkpoint."""

from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from training.common.convolution import FoldedConvolution
from training.tire.examples import Category
from training.tire.loss import compute_loss
from training.tire.network import BranchOutputs
from training.tire.views import Views

STEP_COUNT = 800
WARMUP_STEP_COUNT = 40
CHECKPOINT_INTERVAL_STEPS = 100
BACKBONE_LEARNING_RATE = 8e-4
HEAD_LEARNING_RATE = 2e-3
MAX_GRADIENT_NORM = 5.0
BATCH_COUNT_BY_CATEGORY = {
    Category.NORMALIZED_TREAD: 13,
    Category.RAW_TREAD: 3,
    Category.WEB_TREAD: 1,
    Category.RENDERED_TREAD: 3,
    Category.SIDEWALL: 2,
    Category.OTHER_SURFACE: 2,
}


def draw_batch(rng: np.random.Generator, views: Views, excluded_fold: int) -> Views:
    """Return a stratified random batch of `views`, none of them in `excluded_fold`."""
    is_included = views.folds != excluded_fold
    indices = np.concatenate(
        [
            rng.choice(np.flatnonzero(is_included & (views.categories == category)), count)
            for category, count in BATCH_COUNT_BY_CATEGORY.items()
        ]
    )
    return Views._make(array[indices] for array in views)


def create_optimizer(variables: list[keras.Variable], learning_rate: float) -> keras.Optimizer:
    """Return Adam for `variables`, with a warm-up to `learning_rate` and a cosine decay."""
    schedule = keras.optimizers.schedules.CosineDecay(
        initial_learning_rate=0.0,
        decay_steps=STEP_COUNT - WARMUP_STEP_COUNT,
        warmup_target=learning_rate,
        warmup_steps=WARMUP_STEP_COUNT,
    )
    optimizer = keras.optimizers.Adam(schedule, beta_2=0.99, global_clipnorm=MAX_GRADIENT_NORM)
    optimizer.build(variables)
    return optimizer


def fit_branch(
    branch: keras.Model, views: Views, excluded_fold: int, seed: int, checkpoint_directory: Path
) -> None:
    """Train `branch` until its checkpoint in `checkpoint_directory` has reached `STEP_COUNT`."""
    backbone_variables: list[keras.Variable] = []
    head_variables: list[keras.Variable] = []
    for layer in branch.layers:
        is_pretrained = isinstance(layer, FoldedConvolution)
        (backbone_variables if is_pretrained else head_variables).extend(layer.trainable_variables)
    backbone_optimizer = create_optimizer(backbone_variables, BACKBONE_LEARNING_RATE)
    head_optimizer = create_optimizer(head_variables, HEAD_LEARNING_RATE)

    @tf.function
    def run_step(batch: Views) -> tf.Tensor:
        with tf.GradientTape() as tape:
            outputs = branch(tf.cast(batch.features, tf.float32), training=True)
            loss = compute_loss(BranchOutputs(*outputs), batch)
        gradients = tape.gradient(loss, {"backbone": backbone_variables, "head": head_variables})
        backbone_optimizer.apply(gradients["backbone"], backbone_variables)
        head_optimizer.apply(gradients["head"], head_variables)
        return loss

    state = [*branch.variables, *backbone_optimizer.variables, *head_optimizer.variables]
    checkpoint = tf.train.Checkpoint(state=[variable.value for variable in state])
    manager = tf.train.CheckpointManager(checkpoint, checkpoint_directory, max_to_keep=1)
    manager.restore_or_initialize()
    losses = []
    for step in range(int(head_optimizer.iterations) + 1, STEP_COUNT + 1):
        rng = np.random.default_rng([seed, excluded_fold, step])
        losses.append(float(run_step(draw_batch(rng, views, excluded_fold))))
        if step % CHECKPOINT_INTERVAL_STEPS == 0:
            manager.save()
            mean_loss = np.mean(losses[-CHECKPOINT_INTERVAL_STEPS:])
            print(f"fold {excluded_fold}, step {step}/{STEP_COUNT}: loss {mean_loss:.3f}")
