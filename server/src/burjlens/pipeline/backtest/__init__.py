"""Measures the estimator's error on deals that it has not seen."""

from collections.abc import Sequence
from datetime import date
from pathlib import Path

from rich.console import Console

from burjlens.pipeline.backtest.cases import MIN_OUTCOME_SAMPLE_SIZE, OUTCOME_MONTHS
from burjlens.pipeline.backtest.report import create_table, draw_plot
from burjlens.pipeline.backtest.scoring import predict_cases
from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.registry import read_registry

DEFAULT_CUTOFFS = (date(2025, 11, 1), date(2026, 2, 1), date(2026, 5, 1))


def run_backtest(data_directory: Path, plot_path: Path, cutoffs: Sequence[date] | None = None) -> None:
    """Prints the error table and writes the plot to `plot_path`. Without `cutoffs`, uses `DEFAULT_CUTOFFS`."""
    cutoffs = sorted(set(cutoffs or DEFAULT_CUTOFFS))
    with read_registry(data_directory / "registry") as registry:
        result = predict_cases(registry.connection, cutoffs)
    if not result.predictions:
        raise PipelineError(
            f"no building or project has both an estimate and {MIN_OUTCOME_SAMPLE_SIZE} deals in the "
            f"{OUTCOME_MONTHS} months from any of the cutoffs {', '.join(map(str, cutoffs))}"
        )
    Console().print(create_table(result))
    draw_plot(result, plot_path)
