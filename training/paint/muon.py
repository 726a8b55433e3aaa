"""The Muon optimizer (Jordan et al. 2024) for convolution kernels.

`keras.optimizers.Muon` orthogonalizes only two-dimensional variables, so it skips every kernel.
"""

import keras
import tensorflow as tf

MOMENTUM = 0.95
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
# The root mean square of a typical AdamW update, so that learning rates compare (Liu et al. 2025).
UPDATE_RMS = 0.2
EPSILON = 1e-7


def orthogonalize_matrix(matrix: tf.Tensor) -> tf.Tensor:
    """Returns `matrix` with each singular value moved close to 1."""
    if matrix.shape[0] > matrix.shape[1]:
        return tf.transpose(orthogonalize_matrix(tf.transpose(matrix)))
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix /= tf.norm(matrix) + EPSILON
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = tf.matmul(matrix, matrix, transpose_b=True)
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon(keras.optimizers.Optimizer):
    """Nesterov momentum, orthogonalized as a matrix of a kernel's inputs by its outputs."""

    def build(self, variables: list[keras.Variable]) -> None:
        super().build(variables)
        self.momentums = self.add_optimizer_variables(variables, "momentum")

    def update_step(self, gradient: tf.Tensor, variable: tf.Variable, learning_rate: float) -> None:
        momentum = self.momentums[self._get_variable_index(variable)]
        self.assign(momentum, MOMENTUM * momentum + gradient)
        matrix = tf.reshape(gradient + MOMENTUM * momentum, (-1, variable.shape[-1]))
        update = orthogonalize_matrix(matrix) * UPDATE_RMS * max(matrix.shape) ** 0.5
        self.assign_sub(variable, learning_rate * tf.reshape(update, variable.shape))
