"""Train the engine model on the output of scripts/engine/exportFeatures.ts.

Writes engine.tflite, trained on every row. For evaluation it also writes one model without each
fold (engine-fold-<n>.tflite) and one without each source (engine-source-<name>.tflite). A run
resumes from the files in the output directory.
"""

import zlib
from dataclasses import dataclass, replace
from pathlib import Path

import keras
import numpy as np

from training.common.arguments import create_argument_parser
from training.common.export import export_tflite
from training.engine.calibration import Calibration, calibrate_classifier, calibrate_detector
from training.engine.dataset import Dataset, load_dataset
from training.engine.model_input import INPUT_LENGTH
from training.engine.networks import ENGINE_DETECTION, FAULT_CLASSIFICATION, Task, train_network
from training.engine.sound_statistics import compute_statistics


@dataclass(frozen=True)
class Holdout:
    """The rows that a model must not see, in training or in calibration."""

    folds: tuple[int, ...] = ()
    sources: tuple[str, ...] = ()

    def format_file_stem(self, prefix: str) -> str:
        source_names = [f"source-{source}" for source in self.sources]
        return "-".join([prefix, *source_names, *(f"fold-{fold}" for fold in sorted(self.folds))])

    def remove_rows(self, dataset: Dataset) -> Dataset:
        rows = dataset.rows
        has_source = rows.source.isin(self.sources) | rows.background_source.isin(self.sources)
        return dataset.select_rows(~(rows.fold.isin(self.folds) | has_source))


def list_folds(dataset: Dataset) -> list[int]:
    return sorted(int(fold) for fold in dataset.rows.fold.dropna().unique())


def predict_out_of_fold(networks_by_fold: dict[int, keras.Model], dataset: Dataset) -> np.ndarray:
    """Return the logits of each row from the network that left out the row's fold."""
    folds = dataset.rows.fold.to_numpy()[:, None]
    return np.select(
        [folds == fold for fold in networks_by_fold],
        [network(dataset.statistics).numpy() for network in networks_by_fold.values()],
    )


def apply_ensemble(
    statistics: keras.KerasTensor,
    networks_by_fold: dict[int, keras.Model],
    calibration: Calibration,
) -> keras.KerasTensor:
    """Return the probability of each class except the first, which is the negative class."""
    logits = keras.layers.Average()([network(statistics) for network in networks_by_fold.values()])
    offsets = np.array(calibration.get_offsets(logits.shape[1]), np.float32)
    return keras.ops.softmax(calibration.scale * logits + offsets)[:, 1:]


@dataclass(frozen=True)
class TrainingRun:
    dataset: Dataset
    checkpoint_directory: Path
    seed: int

    def load_or_train_network(self, task: Task, holdout: Holdout) -> keras.Model:
        name = holdout.format_file_stem(task.name)
        checkpoint_path = self.checkpoint_directory / f"{name}.keras"
        if not checkpoint_path.exists():
            network_seed = zlib.crc32(name.encode(), self.seed) // 2
            network = train_network(holdout.remove_rows(self.dataset), task, network_seed)
            network.name = name
            # The rename keeps an interrupted run from leaving a truncated checkpoint.
            partial_path = self.checkpoint_directory / "partial.keras"
            network.save(partial_path)
            partial_path.rename(checkpoint_path)
        return keras.saving.load_model(checkpoint_path, compile=False)

    def train_ensemble(self, task: Task, holdout: Holdout) -> dict[int, keras.Model]:
        """Return one network per remaining fold, trained without that fold."""
        return {
            fold: self.load_or_train_network(task, replace(holdout, folds=(*holdout.folds, fold)))
            for fold in list_folds(holdout.remove_rows(self.dataset))
        }

    def train_model(self, holdout: Holdout) -> keras.Model:
        """Return a model from one window to the probabilities of an engine and of each fault."""
        detectors = self.train_ensemble(ENGINE_DETECTION, holdout)
        classifiers = self.train_ensemble(FAULT_CLASSIFICATION, holdout)

        recorded = holdout.remove_rows(
            self.dataset.select_rows(self.dataset.rows.origin == "recorded")
        )
        detector_logits = predict_out_of_fold(detectors, recorded)
        detector_calibration = calibrate_detector(recorded.rows, detector_logits)
        classifier_calibration = calibrate_classifier(
            recorded.rows,
            predict_out_of_fold(classifiers, recorded),
            detector_calibration.compute_probabilities(detector_logits)[:, 1],
        )

        inputs = keras.Input((INPUT_LENGTH,))
        statistics = keras.layers.Lambda(compute_statistics, recorded.statistics.shape[1:])(inputs)
        outputs = [
            apply_ensemble(statistics, detectors, detector_calibration),
            apply_ensemble(statistics, classifiers, classifier_calibration),
        ]
        return keras.Model(inputs, keras.layers.Concatenate()(outputs))


def main() -> None:
    arguments = create_argument_parser(__doc__).parse_args()
    checkpoint_directory = arguments.output_directory / "checkpoints"
    checkpoint_directory.mkdir(parents=True, exist_ok=True)
    dataset = load_dataset(
        arguments.dataset_directory, checkpoint_directory, arguments.licence_tiers
    )
    run = TrainingRun(dataset, checkpoint_directory, arguments.seed)
    holdouts = [
        Holdout(),
        *(Holdout(folds=(fold,)) for fold in list_folds(dataset)),
        *(Holdout(sources=(source,)) for source in dataset.rows.source.dropna().unique()),
    ]
    for holdout in holdouts:
        model_path = arguments.output_directory / f"{holdout.format_file_stem('engine')}.tflite"
        if not model_path.exists():
            export_tflite(run.train_model(holdout), model_path, float16_weights=True)
            keras.backend.clear_session()
            print(f"Wrote {model_path}", flush=True)


if __name__ == "__main__":
    main()
