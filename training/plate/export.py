"""Fit the region embedding and write the trained model as one ONNX file."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import numpy_helper

from plate.embedding import collect_region_pairs, fit_embedding
from plate.inference import INPUT_SIZE, PlateModel
from plate.train import ViewCache

MIN_HALF_PRECISION_SIZE = 20_000


def store_weights_as_half(graph: onnx.GraphProto) -> None:
    """Halve the file. The runtime folds each added Cast at load time and computes in float32."""
    for initializer in graph.initializer:
        values = numpy_helper.to_array(initializer)
        if values.dtype != np.float32 or values.size < MIN_HALF_PRECISION_SIZE:
            continue
        name, half_name = initializer.name, f"{initializer.name}.half"
        initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), half_name))
        cast = onnx.helper.make_node("Cast", [half_name], [name], to=onnx.TensorProto.FLOAT)
        graph.node.insert(0, cast)


def export_model(model: PlateModel, output_path: Path) -> None:
    """Write `model` to `output_path`."""
    torch.onnx.export(
        model,
        (torch.zeros(INPUT_SIZE, INPUT_SIZE, 3, dtype=torch.uint8),),
        output_path,
        input_names=["pixels"],
        output_names=["probabilities", "embeddings", "foodSceneProbability"],
        opset_version=17,
        dynamo=False,
    )
    exported_model = onnx.load(output_path)
    store_weights_as_half(exported_model.graph)
    onnx.checker.check_model(exported_model)
    onnx.save(exported_model, output_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    model = PlateModel(arguments.work_directory)
    pairs = collect_region_pairs(model, ViewCache(arguments.work_directory))
    model.embedding.load_state_dict(fit_embedding(pairs))
    export_model(model, arguments.output_path)


if __name__ == "__main__":
    main()
