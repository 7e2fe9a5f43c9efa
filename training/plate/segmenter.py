"""The trainable part of the model: the backbone's tail and a stride-16 segmentation head."""

import torch
from torch import Tensor, nn

from plate.backbone import STRIDE_16_CHANNEL_COUNT, TAIL_CHANNEL_COUNT, TRUNK_CHANNEL_COUNT
from plate.dataset import CLASS_COUNT

HEAD_CHANNEL_COUNT = 256
KERNEL_ROOT_MEAN_SQUARE = 0.07


class NormalizedConvolution(nn.Module):
    """A folded convolution followed by a new batch normalization.

    Folding leaves kernels whose scales differ by orders of magnitude, so no single learning rate
    suits them. `calibrate` rescales them without changing the function that the layer computes.
    """

    def __init__(self, convolution: nn.Conv2d) -> None:
        super().__init__()
        self.convolution = convolution
        self.normalization = nn.BatchNorm2d(convolution.out_channels)
        # The weight gradient of a depthwise kernel is the slowest operation on a CPU.
        convolution.weight.requires_grad = convolution.groups == 1
        convolution.bias.requires_grad = False

    def calibrate(self, arguments: tuple[Tensor]) -> None:
        """Move the output's mean and deviation on a batch into the normalization's parameters."""
        deviation, mean = torch.std_mean(self.convolution(*arguments), dim=(0, 2, 3))
        self.normalization.weight.copy_(deviation)
        self.normalization.bias.copy_(mean)
        kernel = self.convolution.weight
        scale = kernel.square().mean((1, 2, 3), keepdim=True).sqrt().clamp_min(1e-12)
        kernel.mul_(KERNEL_ROOT_MEAN_SQUARE / scale)
        self.convolution.bias.zero_()

    def forward(self, inputs: Tensor) -> Tensor:
        return self.normalization(self.convolution(inputs))


def restore_normalization(module: nn.Module) -> nn.Module:
    """Wrap every convolution of `module` that had a batch normalization before folding."""
    for name, child in module.named_children():
        if isinstance(child, nn.Conv2d):
            setattr(module, name, NormalizedConvolution(child))
        elif name != "excite":
            restore_normalization(child)
    return module


def create_projection(input_channel_count: int) -> nn.Sequential:
    """Return a normalized pointwise convolution to the head's width."""
    return nn.Sequential(
        nn.Conv2d(input_channel_count, HEAD_CHANNEL_COUNT, 1, bias=False),
        nn.BatchNorm2d(HEAD_CHANNEL_COUNT),
    )


class Segmenter(nn.Module):
    """Classifies each stride-16 cell from local texture, semantics and whole-photo context."""

    def __init__(self, tail: nn.Sequential) -> None:
        super().__init__()
        # The first block expands at stride 16, which makes it the most expensive one to train.
        self.tail = nn.Sequential(tail[0].requires_grad_(False), restore_normalization(tail[1:]))
        self.semantic = create_projection(TAIL_CHANNEL_COUNT)
        self.context = nn.Sequential(
            nn.Dropout(0.3), nn.Linear(TAIL_CHANNEL_COUNT, HEAD_CHANNEL_COUNT)
        )
        self.lateral = create_projection(TRUNK_CHANNEL_COUNT)
        self.fuse = nn.Sequential(nn.ReLU(), create_projection(HEAD_CHANNEL_COUNT), nn.ReLU())
        self.classifier = nn.Conv2d(HEAD_CHANNEL_COUNT, CLASS_COUNT, 1)
        self.presence = nn.Sequential(nn.Dropout(0.3), nn.Linear(TAIL_CHANNEL_COUNT, CLASS_COUNT))
        nn.init.constant_(self.presence[1].bias, -3.5)

    @torch.no_grad()
    def calibrate(self, features: Tensor) -> None:
        """Initialize the tail's batch normalizations from a batch of trunk `features`."""
        hooks = [
            module.register_forward_pre_hook(NormalizedConvolution.calibrate)
            for module in self.tail.modules()
            if isinstance(module, NormalizedConvolution)
        ]
        self.tail(features[:, :STRIDE_16_CHANNEL_COUNT])
        for hook in hooks:
            hook.remove()

    def forward(self, features: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return the cell logits, the photo's class presence logits and the cell features."""
        tail_input = features[:, :STRIDE_16_CHANNEL_COUNT]
        top = self.tail(tail_input.contiguous(memory_format=torch.channels_last))
        pooled = top.mean((2, 3))
        coarse = self.semantic(top) + self.context(pooled)[:, :, None, None]
        upsampled = nn.functional.interpolate(coarse, scale_factor=2, mode="bilinear")
        hidden = self.fuse(upsampled + self.lateral(features))
        return self.classifier(hidden), self.presence(pooled), hidden
