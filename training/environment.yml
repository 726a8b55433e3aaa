name: tappet-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  # TensorFlow 2.19 crashes in the TensorFlow Lite converter.
  - tensorflow=2.18=cpu*
  - keras=3
  - numpy
  - scipy
  - scikit-learn
  - pandas
  - py-opencv
  - ruff=0.16.9
  - mypy=2.3.0
