"""The stages and the learning rate of the detector's training."""

from dataclasses import dataclass

import numpy as np

WARMUP_STEP_COUNT = 60
COARSE_STEP_COUNT = 2500
FINAL_STEP_COUNT = 400
FINAL_LEARNING_RATE_FACTOR = 0.02


@dataclass(frozen=True)
class Stage:
    crop_size: int
    # Bounds of a crop's side, in fractions of a damaged photo.
    extent_range: tuple[float, float]
    # Crops magnify a smaller box toward this side, in pixels.
    min_box_side: int


# Small crops are cheap and teach what damage looks like. The last ones match the app's input.
COARSE_STAGE = Stage(crop_size=192, extent_range=(0.45, 1.05), min_box_side=20)
FINE_STAGE = Stage(crop_size=256, extent_range=(0.5, 1.05), min_box_side=24)
DECAY_STAGE = Stage(crop_size=320, extent_range=(0.6, 1.1), min_box_side=24)
FINAL_STAGE = Stage(crop_size=384, extent_range=(0.7, 1.1), min_box_side=24)


@dataclass(frozen=True)
class Schedule:
    """A constant learning rate, then a linear decay.

    No constant step depends on either count, so a longer run resumes from a shorter one.
    """

    constant_step_count: int = 4400
    decay_step_count: int = 1100

    @property
    def step_count(self) -> int:
        return self.constant_step_count + self.decay_step_count

    def get_stage(self, step: int) -> Stage:
        if step > self.constant_step_count:
            return FINAL_STAGE if step > self.step_count - FINAL_STEP_COUNT else DECAY_STAGE
        return COARSE_STAGE if step <= COARSE_STEP_COUNT else FINE_STAGE

    def get_learning_rate_factor(self, step: int) -> float:
        steps = [0, WARMUP_STEP_COUNT, self.constant_step_count, self.step_count]
        return float(np.interp(step, steps, [0, 1, 1, FINAL_LEARNING_RATE_FACTOR]))
