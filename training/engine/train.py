"""Train the engine model on the output of scripts/engine/exportFeatures.ts.

Writes engine.tflite, which trains on every row. For evaluation it also writes a model that is
trained and calibrated without each fold (engine-fold-<n>.tflite) and without each set of sources
(engine-source-<a>.<b>.tflite).
A run resumes from the checkpoints of an earlier one with the same data, tiers, seed and code.
"""

import zlib
from dataclasses import dataclass
from pathlib import Path

import keras
import numpy as np
import pandas as pd

from training.common.arguments import create_argument_parser
from training.common.export import export_tflite
from training.engine.cache import compute_cache_key, list_module_paths
from training.engine.calibration import Calibration, calibrate_classifier, calibrate_detector
from training.engine.dataset import Dataset, load_dataset
from training.engine.holdouts import Holdout, split_by_fold, split_by_source
from training.engine.model_input import INPUT_LENGTH
from training.engine.networks import train_ensemble
from training.engine.sound_statistics import compute_statistics
from training.engine.tasks import ENGINE_DETECTION, FAULT_CLASSIFICATION, Task

NETWORK_MODULES = ("batches", "dataset", "holdouts", "networks", "tasks")


@dataclass(frozen=True)
class HeldOutPredictions:
    """The logits of the recorded windows: without their fold, and without their source."""

    rows: pd.DataFrame
    detector_logits: np.ndarray
    classifier_logits: np.ndarray

    def remove_rows(self, holdout: Holdout) -> "HeldOutPredictions":
        is_kept = ~holdout.match_rows(self.rows).to_numpy()
        return HeldOutPredictions(
            self.rows[is_kept], self.detector_logits[is_kept], self.classifier_logits[is_kept]
        )


def apply_calibration(logits: keras.KerasTensor, calibration: Calibration) -> keras.KerasTensor:
    # TensorFlow Lite has no softplus operator.
    softplus = keras.ops.log(1 + keras.ops.exp(logits))
    return keras.ops.sigmoid(calibration.combine_terms(logits, softplus))


@dataclass(frozen=True)
class TrainingRun:
    dataset: Dataset
    checkpoint_directory: Path
    seed: int

    def load_or_train_ensemble(self, task: Task, holdout: Holdout) -> keras.Model:
        name = holdout.format_file_stem(task.name)
        checkpoint_path = self.checkpoint_directory / f"{name}.keras"
        if not checkpoint_path.exists():
            ensemble_seed = zlib.crc32(name.encode(), self.seed) // 2
            ensemble = train_ensemble(holdout.remove_rows(self.dataset), task, ensemble_seed)
            # The rename keeps an interrupted run from leaving a truncated checkpoint.
            partial_path = self.checkpoint_directory / "partial.keras"
            ensemble.save(partial_path)
            partial_path.rename(checkpoint_path)
        return keras.saving.load_model(checkpoint_path, compile=False)

    def predict_held_out(self, task: Task, holdouts: list[Holdout], dataset: Dataset) -> np.ndarray:
        """Return the logits of each row of `dataset` from the ensemble trained without it."""
        ensembles = [self.load_or_train_ensemble(task, holdout) for holdout in holdouts]
        return np.select(
            [holdout.match_rows(dataset.rows).to_numpy()[:, None] for holdout in holdouts],
            [ensemble(dataset.statistics).numpy() for ensemble in ensembles],
        )

    def predict_recorded(self) -> HeldOutPredictions:
        rows = self.dataset.rows
        recorded = self.dataset.select_rows(rows.origin == "recorded")
        return HeldOutPredictions(
            recorded.rows,
            self.predict_held_out(ENGINE_DETECTION, split_by_fold(rows), recorded),
            # Every user is a new source, so a fold of a known one would overstate the confidence.
            self.predict_held_out(FAULT_CLASSIFICATION, split_by_source(rows), recorded),
        )

    def build_model(self, holdout: Holdout, predictions: HeldOutPredictions) -> keras.Model:
        """Return a model from one window to the probabilities of an engine and of each fault.

        It is trained without the rows of `holdout`, and calibrated on `predictions`.
        """
        detector_calibration = calibrate_detector(predictions.rows, predictions.detector_logits)
        classifier_calibration = calibrate_classifier(
            predictions.rows,
            predictions.classifier_logits,
            detector_calibration.compute_probabilities(predictions.detector_logits)[:, 0],
        )
        print(f"Detector {detector_calibration}, classifier {classifier_calibration}")

        inputs = keras.Input((INPUT_LENGTH,))
        statistics_shape = self.dataset.statistics.shape[1:]
        statistics = keras.layers.Lambda(compute_statistics, statistics_shape)(inputs)
        detector = self.load_or_train_ensemble(ENGINE_DETECTION, holdout)
        classifier = self.load_or_train_ensemble(FAULT_CLASSIFICATION, holdout)
        outputs = [
            apply_calibration(detector(statistics), detector_calibration),
            apply_calibration(classifier(statistics), classifier_calibration),
        ]
        return keras.Model(inputs, keras.layers.Concatenate()(outputs))


def write_model(model: keras.Model, model_path: Path) -> None:
    export_tflite(model, model_path, float16_weights=True)
    keras.backend.clear_session()
    print(f"Wrote {model_path}", flush=True)


def compute_checkpoint_key(dataset: Dataset, seed: int) -> str:
    """Return a digest of the training code, `seed`, and the rows that the licence tiers permit."""
    row_checksum = zlib.crc32(pd.util.hash_pandas_object(dataset.rows).to_numpy().tobytes())
    statistics_checksum = zlib.crc32(dataset.statistics.tobytes())
    module_paths = list_module_paths(*NETWORK_MODULES)
    return compute_cache_key(module_paths, row_checksum, statistics_checksum, seed)


def main() -> None:
    arguments = create_argument_parser(__doc__).parse_args()
    cache_directory = arguments.output_directory / "cache"
    cache_directory.mkdir(parents=True, exist_ok=True)
    dataset = load_dataset(arguments.dataset_directory, cache_directory, arguments.licence_tiers)
    checkpoint_directory = cache_directory / compute_checkpoint_key(dataset, arguments.seed)
    checkpoint_directory.mkdir(exist_ok=True)
    # Evaluation would read the models of an earlier run whose holdouts had other names.
    for stale_path in arguments.output_directory.glob("engine*.tflite"):
        stale_path.unlink()

    run = TrainingRun(dataset, checkpoint_directory, arguments.seed)
    predictions = run.predict_recorded()
    for holdout in [Holdout(), *split_by_fold(dataset.rows), *split_by_source(dataset.rows)]:
        write_model(
            run.build_model(holdout, predictions.remove_rows(holdout)),
            arguments.output_directory / f"{holdout.format_file_stem('engine')}.tflite",
        )


if __name__ == "__main__":
    main()
