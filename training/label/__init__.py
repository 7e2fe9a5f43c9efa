"""Trains the Cyrillic head of the label text recognizer."""
