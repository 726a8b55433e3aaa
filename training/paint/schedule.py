"""The stages and the learning rate of the detector's training."""

from dataclasses import dataclass, replace

import numpy as np

STEP_COUNT = 7000
WARMUP_STEP_COUNT = 100
COARSE_STEP_COUNT = 2000
DECAY_START_STEP = 4600
# The last weights overfit the few labelled photos; the mean over these steps generalizes better.
# Each must be a multiple of the trainer's `CHECKPOINT_INTERVAL_STEPS`.
AVERAGED_STEPS = (COARSE_STEP_COUNT, 3400, STEP_COUNT)


@dataclass(frozen=True)
class Stage:
    crop_size: int
    # Crops magnify a smaller box toward this side, in pixels.
    min_box_side: int = 0
    size_loss_weight: float = 0.0
    caption_probability: float = 0.0
    # A partly labelled photo counts as labelled within this many half-sides of a box's center.
    surroundings_radius: float = 2.0


# Small crops are cheap and teach large damage. Larger, magnified ones then teach small marks, how
# tightly to box them, and that lettering is not one.
COARSE_STAGE = Stage(crop_size=192)
FINE_STAGE = Stage(crop_size=256, min_box_side=32, size_loss_weight=1.0, caption_probability=0.12)
# Handles, seams and fuel doors near real damage are the hardest negatives, so they come last.
DECAY_STAGE = replace(FINE_STAGE, surroundings_radius=4.0)


def get_stage(step: int) -> Stage:
    if step <= COARSE_STEP_COUNT:
        return COARSE_STAGE
    return FINE_STAGE if step <= DECAY_START_STEP else DECAY_STAGE


def get_learning_rate_factor(step: int) -> float:
    steps = [0, WARMUP_STEP_COUNT, DECAY_START_STEP, STEP_COUNT]
    return float(np.interp(step, steps, [0, 1, 1, 0.05]))
