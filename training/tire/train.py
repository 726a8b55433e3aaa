"""Train one branch per fold and export them as tire-fold-N.tflite and, together, as tire.tflite."""

import argparse
import math
from collections.abc import Sequence
from itertools import chain
from pathlib import Path

import cv2
import keras
import numpy as np
import tensorflow as tf

from training.common.arguments import create_argument_parser
from training.common.backbone import load_coco_weights
from training.common.export import export_tflite
from training.tire.augmentation import prepare_image
from training.tire.calibration import Depths, fit_calibration
from training.tire.examples import (
    FOLD_COUNT,
    Example,
    load_paint_examples,
    load_tire_examples,
    render_examples,
)
from training.tire.fitting import fit_branch
from training.tire.inference import TreadEstimator, build_app_model
from training.tire.network import build_branch, build_stem
from training.tire.normalization import PHOTO_SIZE_PX
from training.tire.views import Views, create_views


def parse_arguments() -> argparse.Namespace:
    """Return the shared arguments, `paint_directory` and `backbone_directory`."""
    parser = create_argument_parser(__doc__)
    parser.add_argument(
        "--paint-directory", type=Path, required=True, help="paint dataset: photos without a tread"
    )
    parser.add_argument(
        "--backbone-directory", type=Path, required=True, help="COCO SSDLite, TensorFlow.js export"
    )
    return parser.parse_args()


def load_views(
    arguments: argparse.Namespace, tire_examples: Sequence[Example], stem: keras.Model
) -> Views:
    """Return the views cached in `output_directory`, creating them on the first run."""
    cache_path = arguments.output_directory / "views.npz"
    if not cache_path.exists():
        rng = np.random.default_rng(arguments.seed)
        paint_examples = load_paint_examples(arguments.paint_directory, arguments.licence_tiers)
        examples = chain(tire_examples, paint_examples, render_examples(rng))
        cache_path.parent.mkdir(parents=True, exist_ok=True)
        np.savez(cache_path, **create_views(rng, examples, stem)._asdict())
    return Views(**np.load(cache_path))


def estimate_out_of_fold(
    fold_estimators: Sequence[TreadEstimator], measured_examples: Sequence[Example]
) -> Depths:
    """Return the lowest zone's depth of each example, from the estimator that left out its fold."""
    functions = [tf.function(estimator) for estimator in fold_estimators]
    estimates_mm = []
    for example in measured_examples:
        size = (PHOTO_SIZE_PX, PHOTO_SIZE_PX)
        photo = cv2.resize(example.photo, size, interpolation=cv2.INTER_CUBIC)
        image = prepare_image(photo, is_normalized=True)
        _, depths_mm = functions[example.fold](image[None, ..., None])
        estimates_mm.append(np.min(depths_mm))
    return np.array(estimates_mm)


def export_models(
    stem: keras.Model,
    branches: Sequence[keras.Model],
    tire_examples: Sequence[Example],
    output_directory: Path,
) -> None:
    """Export each branch, calibrated without its own fold, and the ensemble, calibrated on all."""
    measured = [example for example in tire_examples if not math.isnan(example.measured_min_mm)]
    folds = np.array([example.fold for example in measured])
    measurements_mm = np.array([example.measured_min_mm for example in measured])
    fold_estimators = [TreadEstimator(stem, [branch]) for branch in branches]
    estimates_mm = estimate_out_of_fold(fold_estimators, measured)

    for fold, estimator in enumerate(fold_estimators):
        calibration = fit_calibration(estimates_mm[folds != fold], measurements_mm[folds != fold])
        model = build_app_model(estimator, calibration)
        export_tflite(model, output_directory / f"tire-fold-{fold}.tflite", float16_weights=True)

    calibration = fit_calibration(estimates_mm, measurements_mm)
    print(calibration)
    model = build_app_model(TreadEstimator(stem, branches), calibration)
    export_tflite(model, output_directory / "tire.tflite", float16_weights=True)


def train_models(arguments: argparse.Namespace) -> None:
    """Train and export all models, resuming from the files in `output_directory`."""
    weights = load_coco_weights(arguments.backbone_directory)
    stem = build_stem(weights)
    tire_examples = list(load_tire_examples(arguments.dataset_directory, arguments.licence_tiers))
    views = load_views(arguments, tire_examples, stem)
    branches = []
    for fold in range(FOLD_COUNT):
        keras.utils.set_random_seed(arguments.seed + fold)
        branch = build_branch(weights)
        fit_branch(branch, views, fold, arguments.seed, arguments.output_directory / f"fold-{fold}")
        branches.append(branch)
    export_models(stem, branches, tire_examples, arguments.output_directory)


if __name__ == "__main__":
    train_models(parse_arguments())
