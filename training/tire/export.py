"""Calibration and export of the models that each left out one fold, and of their ensemble."""

from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
import pandas as pd
import tensorflow as tf

from training.common.export import export_tflite
from training.tire.augmentation import Photo, prepare_image
from training.tire.calibration import fit_calibration
from training.tire.examples import Category, Example
from training.tire.inference import TreadEstimator, build_app_model
from training.tire.normalization import PHOTO_SIZE_PX


def crop_center_square(photo: Photo) -> Photo:
    """Crop and resize `photo` as the app does with an imported photo."""
    side_px = min(photo.shape)
    top, left = ((size_px - side_px) // 2 for size_px in photo.shape)
    square = photo[top : top + side_px, left : left + side_px]
    return cv2.resize(square, (PHOTO_SIZE_PX, PHOTO_SIZE_PX), interpolation=cv2.INTER_CUBIC)


def predict_out_of_fold(
    fold_estimators: Sequence[TreadEstimator], examples: Sequence[Example]
) -> pd.DataFrame:
    """Return one row per example, predicted by the estimator that left out its fold."""
    functions = [tf.function(estimator) for estimator in fold_estimators]
    rows = []
    for example in examples:
        is_normalized = example.category == Category.NORMALIZED_TREAD
        image = prepare_image(crop_center_square(example.photo), is_normalized)
        _, _, depths_mm = functions[example.fold](image[None, ..., None])
        rows.append(
            {
                "fold": example.fold,
                "estimate_mm": float(np.min(depths_mm)),
                "measured_mm": example.measured_min_mm,
            }
        )
    return pd.DataFrame(rows)


def export_models(
    fold_estimators: Sequence[TreadEstimator],
    ensemble: TreadEstimator,
    examples: Sequence[Example],
    output_directory: Path,
) -> None:
    """Export each fold's model, calibrated on the other folds, and `ensemble`, on all folds."""
    measured = [example for example in examples if not np.isnan(example.measured_min_mm)]
    predictions = predict_out_of_fold(fold_estimators, measured)
    predictions.to_csv(output_directory / "out-of-fold.csv", index=False)
    for fold, estimator in enumerate(fold_estimators):
        model = build_app_model(estimator, fit_calibration(predictions[predictions.fold != fold]))
        export_tflite(model, output_directory / f"tire-fold-{fold}.tflite", float16_weights=True)

    calibration = fit_calibration(predictions)
    print(calibration)
    model = build_app_model(ensemble, calibration)
    export_tflite(model, output_directory / "tire.tflite", float16_weights=True)
