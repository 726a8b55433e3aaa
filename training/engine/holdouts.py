"""The folds and the sets of sources that a network is trained without."""

from dataclasses import dataclass

import pandas as pd
from sklearn.model_selection import StratifiedGroupKFold

from training.engine.dataset import Dataset
from training.engine.tasks import FAULTS

# Most sources have only a few groups, so the sources are left out in sets.
MAX_SOURCE_SET_COUNT = 6


@dataclass(frozen=True)
class Holdout:
    """The rows that a network must not see."""

    folds: tuple[int, ...] = ()
    sources: tuple[str, ...] = ()

    def format_file_stem(self, prefix: str) -> str:
        source_names = [f"source-{'.'.join(self.sources)}"] if self.sources else []
        return "-".join([prefix, *source_names, *(f"fold-{fold}" for fold in self.folds)])

    def match_rows(self, rows: pd.DataFrame) -> pd.Series:
        has_source = rows.source.isin(self.sources) | rows.background_source.isin(self.sources)
        return rows.fold.isin(self.folds) | has_source

    def remove_rows(self, dataset: Dataset) -> Dataset:
        return dataset.select_rows(~self.match_rows(dataset.rows))


def split_by_fold(rows: pd.DataFrame) -> list[Holdout]:
    return [Holdout(folds=(int(fold),)) for fold in sorted(rows.fold.dropna().unique())]


def split_by_source(rows: pd.DataFrame) -> list[Holdout]:
    """Return disjoint sets of sources, among which the groups of each label are spread evenly."""
    is_labelled = (rows.origin == "recorded") & rows.label.isin(("healthy", *FAULTS))
    groups = rows[is_labelled].drop_duplicates(["group_id", "label"])
    splitter = StratifiedGroupKFold(min(MAX_SOURCE_SET_COUNT, groups.source.nunique()))
    return [
        Holdout(sources=tuple(sorted(groups.source.iloc[indices].unique())))
        for _, indices in splitter.split(groups, groups.label, groups.source)
    ]
