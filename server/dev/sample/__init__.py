"""Generates a data directory for development. District and landmark positions are real; every record is invented."""

from dev.sample.generator import generate_sample

__all__ = ["generate_sample"]
