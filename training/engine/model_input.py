"""Layout of the model input, as built by src/analysis/engine/modelInput.ts."""

from collections.abc import Iterator
from pathlib import Path

import numpy as np
import tensorflow as tf

FRAME_COUNT = 120
MEL_BAND_COUNT = 96
BLOCK_COUNT = 30
BIN_COUNT = 348
SAMPLE_COUNT = 62_976

SECTION_LENGTHS = (FRAME_COUNT * MEL_BAND_COUNT, BLOCK_COUNT * BIN_COUNT, SAMPLE_COUNT)
INPUT_LENGTH = sum(SECTION_LENGTHS)
# scripts/engine/exportFeatures.ts stores hundredths of a decibel and 16-bit samples.
SECTION_SCALES = (1 / 100, 1 / 100, 1 / 32_767)


def split_input(inputs: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor, tf.Tensor]:
    """Return log-mel [batch, band, frame], linear spectrum [batch, block, bin] and samples."""
    log_mel_db, linear_spectrum_db, samples = tf.split(inputs, SECTION_LENGTHS, axis=1)
    return (
        tf.transpose(tf.reshape(log_mel_db, (-1, FRAME_COUNT, MEL_BAND_COUNT)), (0, 2, 1)),
        tf.reshape(linear_spectrum_db, (-1, BLOCK_COUNT, BIN_COUNT)),
        samples,
    )


def read_input_batches(records_path: Path, batch_size: int) -> Iterator[np.ndarray]:
    """Yield the exported windows in `records_path` as batches of model inputs."""
    scales = np.repeat(SECTION_SCALES, SECTION_LENGTHS).astype(np.float32)
    with records_path.open("rb") as records_file:
        while (records := np.fromfile(records_file, np.int16, batch_size * INPUT_LENGTH)).size:
            yield records.reshape(-1, INPUT_LENGTH) * scales
