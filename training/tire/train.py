"""Train one branch per fold and export them as tire-fold-N.tflite and, together, as tire.tflite."""

import argparse
from collections.abc import Sequence
from itertools import chain
from pathlib import Path

import keras
import numpy as np
from numpy.typing import NDArray

from training.common.arguments import add_backbone_argument, create_argument_parser
from training.common.backbone import load_weights
from training.tire.cache import create_cache_directory
from training.tire.examples import (
    FOLD_COUNT,
    Example,
    load_paint_examples,
    load_tire_examples,
    render_examples,
)
from training.tire.export import export_models
from training.tire.features import extract_features
from training.tire.fitting import fit_branch
from training.tire.inference import TreadEstimator
from training.tire.network import build_branch, build_stem
from training.tire.probe import build_probe_backbone, fit_probe
from training.tire.views import Views, create_views


def parse_arguments() -> argparse.Namespace:
    """Return the shared arguments, `paint_directory` and `backbone_path`."""
    parser = create_argument_parser(__doc__)
    parser.add_argument(
        "--paint-directory", type=Path, required=True, help="paint dataset: photos without a tread"
    )
    add_backbone_argument(parser)
    return parser.parse_args()


def load_views(
    cache_path: Path,
    arguments: argparse.Namespace,
    tire_examples: Sequence[Example],
    stem: keras.Model,
) -> Views:
    """Return the augmented views of all examples, creating `cache_path` on the first run."""
    if not cache_path.exists():
        rng = np.random.default_rng(arguments.seed)
        paint_examples = load_paint_examples(arguments.paint_directory, arguments.licence_tiers)
        examples = chain(tire_examples, paint_examples, render_examples(rng))
        np.savez(cache_path, **create_views(rng, examples, stem)._asdict())
    return Views(**np.load(cache_path))


def load_activations(cache_path: Path, backbone: keras.Model, views: Views) -> NDArray[np.float16]:
    """Return the activations of `backbone` on `views`, creating `cache_path` on the first run."""
    if not cache_path.exists():
        np.save(cache_path, extract_features(backbone, views.features))
    return np.load(cache_path)


def train_models(arguments: argparse.Namespace) -> None:
    """Train and export all models, resuming from the files in `output_directory`."""
    weights = load_weights(arguments.backbone_path)
    stem = build_stem(weights)
    tire_examples = list(load_tire_examples(arguments.dataset_directory, arguments.licence_tiers))
    cache_directory = create_cache_directory(arguments)
    views = load_views(cache_directory / "views.npz", arguments, tire_examples, stem)
    branches = []
    for fold in range(FOLD_COUNT):
        keras.utils.set_random_seed(arguments.seed + fold)
        branch = build_branch(weights)
        fit_branch(branch, views, fold, arguments.seed, cache_directory / f"fold-{fold}")
        branches.append(branch)

    backbone = build_probe_backbone(weights)
    activations = load_activations(cache_directory / "activations.npy", backbone, views)
    fold_estimators = [
        TreadEstimator(stem, [branch], fit_probe(backbone, activations, views, excluded_fold=fold))
        for fold, branch in enumerate(branches)
    ]
    probe = fit_probe(backbone, activations, views, excluded_fold=None)
    ensemble = TreadEstimator(stem, branches, probe)
    export_models(fold_estimators, ensemble, tire_examples, arguments.output_directory)


if __name__ == "__main__":
    train_models(parse_arguments())
