"""The stages and the learning rate of the detector's training."""

from dataclasses import dataclass

import numpy as np

STEP_COUNT = 5800
WARMUP_STEP_COUNT = 100
COARSE_STEP_COUNT = 2000
DECAY_START_STEP = 3400


@dataclass(frozen=True)
class Stage:
    crop_size: int
    # Crops magnify a smaller box toward this side, in pixels.
    min_box_side: int = 0
    size_loss_weight: float = 0.0
    caption_probability: float = 0.0


# Small crops are cheap and teach large damage. Larger, magnified ones then teach small marks, how
# tightly to box them, and that lettering is not one.
COARSE_STAGE = Stage(crop_size=192)
FINE_STAGE = Stage(crop_size=256, min_box_side=32, size_loss_weight=1.0, caption_probability=0.12)


def get_stage(step: int) -> Stage:
    return COARSE_STAGE if step <= COARSE_STEP_COUNT else FINE_STAGE


def get_learning_rate_factor(step: int) -> float:
    steps = [0, WARMUP_STEP_COUNT, DECAY_START_STEP, STEP_COUNT]
    return float(np.interp(step, steps, [0, 1, 1, 0.05]))
