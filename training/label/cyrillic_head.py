"""The CTC head that reads Cyrillic from the frozen recognizer's frame features."""

import io

import onnx
import torch
from torch import Tensor, nn

from label.base_model import FEATURE_COUNT, FEATURES_NAME, LATIN_OUTPUT_NAME
from label.label_text import ALPHABET

CYRILLIC_OUTPUT_NAME = "cyrillic"
HIDDEN_CHANNEL_COUNT = 160
CONTEXT_DILATIONS = (1, 1, 2)


def create_block(input_channel_count: int, kernel_size: int, dilation: int = 1) -> nn.Sequential:
    padding = dilation * (kernel_size // 2)
    return nn.Sequential(
        nn.Conv1d(input_channel_count, HIDDEN_CHANNEL_COUNT, kernel_size, 1, padding, dilation),
        nn.BatchNorm1d(HIDDEN_CHANNEL_COUNT),
        nn.ReLU(),
    )


class CyrillicHead(nn.Module):
    """Maps features of shape (batch, FEATURE_COUNT, frame) to logits (batch, frame, class)."""

    def __init__(self, sample_features: Tensor) -> None:
        super().__init__()
        deviation, mean = torch.std_mean(sample_features, dim=(0, 2), keepdim=True)
        self.feature_mean = nn.Buffer(mean)
        self.feature_scale = nn.Buffer(1 / (deviation + 1e-3))
        self.projection = create_block(FEATURE_COUNT, 1)
        self.context_blocks = nn.ModuleList(
            create_block(HIDDEN_CHANNEL_COUNT, 3, dilation) for dilation in CONTEXT_DILATIONS
        )
        self.dropout = nn.Dropout1d(0.1)
        self.classifier = nn.Conv1d(HIDDEN_CHANNEL_COUNT, len(ALPHABET) + 1, 1)

    def forward(self, features: Tensor) -> Tensor:
        hidden = self.dropout(self.projection((features - self.feature_mean) * self.feature_scale))
        for block in self.context_blocks:
            hidden = hidden + block(hidden)
        return self.classifier(self.dropout(hidden)).transpose(1, 2)


def attach_head(base_model: onnx.ModelProto, head: CyrillicHead) -> onnx.ModelProto:
    """Returns one model that gives Latin and Cyrillic probabilities from a single backbone pass."""
    exported = io.BytesIO()
    torch.onnx.export(
        nn.Sequential(head, nn.Softmax(dim=2)).eval(),
        (torch.zeros(1, FEATURE_COUNT, 40),),
        exported,
        input_names=["head_input"],
        output_names=[CYRILLIC_OUTPUT_NAME],
        dynamic_axes={
            "head_input": {0: "batch", 2: "frame"},
            CYRILLIC_OUTPUT_NAME: {0: "batch", 1: "frame"},
        },
        opset_version=base_model.opset_import[0].version,
        dynamo=False,
    )
    head_model = onnx.load_from_string(exported.getvalue())
    head_model.ir_version = base_model.ir_version
    return onnx.compose.merge_models(
        base_model,
        head_model,
        io_map=[(FEATURES_NAME, "head_input")],
        outputs=[LATIN_OUTPUT_NAME, CYRILLIC_OUTPUT_NAME],
    )
