"""The backtest's table and plot."""

from pathlib import Path

from matplotlib.figure import Figure
from matplotlib.ticker import PercentFormatter
from rich import box
from rich.table import Column, Table

from burjlens.pipeline.backtest.cases import Method
from burjlens.pipeline.backtest.scoring import BacktestResult, Prediction, compute_median_error, compute_range_coverage
from burjlens.pipeline.estimation.deals import RecordType

RECORD_TYPE_LABELS = {RecordType.SALE: "Sales", RecordType.RENT: "Rents"}
METHOD_COLORS = {
    Method.AREA_MEDIAN: "#94a3b8",
    Method.OWN_MEDIAN: "#475569",
    Method.TIME_ADJUSTED_MEDIAN: "#d97706",
    Method.ESTIMATE: "#2563eb",
}
MAX_PLOTTED_ERROR = 0.25


def create_table(result: BacktestResult) -> Table:
    table = Table(
        Column("Cases", no_wrap=True),
        *(Column(header, justify="right") for header in ["Count", *Method, "Deals in range"]),
        title="Median absolute error of the next three months' median",
        caption=f"Baselines use the previous 12 months. Cases without an estimate: {result.unestimated_count:,}.",
        box=box.SIMPLE_HEAD,
        pad_edge=False,
        collapse_padding=True,
    )
    for record_type, label in RECORD_TYPE_LABELS.items():
        predictions = [item for item in result.predictions if item.case.record_type is record_type]
        own_predictions = [item for item in predictions if not item.is_area_fallback]
        _add_row(table, f"{label}, own records", own_predictions)
        for cutoff in sorted({item.case.cutoff for item in own_predictions}):
            _add_row(table, f"  {cutoff}", [item for item in own_predictions if item.case.cutoff == cutoff])
        _add_row(table, f"{label}, area fallback", [item for item in predictions if item.is_area_fallback])
        _add_row(table, f"{label}, all", predictions)
        table.add_section()
    return table


def _add_row(table: Table, label: str, predictions: list[Prediction]) -> None:
    if predictions:
        errors = (f"{compute_median_error(predictions, method):.2%}" for method in Method)
        table.add_row(label, f"{len(predictions):,}", *errors, f"{compute_range_coverage(predictions):.1%}")


def draw_plot(result: BacktestResult, plot_path: Path) -> None:
    """Draws each method's cumulative error distribution, without the area fallbacks."""
    figure = Figure(figsize=(9, 3.8), layout="constrained")
    figure.supylabel("Cases within the error", fontsize="medium")
    for axes, (record_type, label) in zip(figure.subplots(1, 2, sharey=True), RECORD_TYPE_LABELS.items(), strict=True):
        predictions = [
            item for item in result.predictions if item.case.record_type is record_type and not item.is_area_fallback
        ]
        axes.set(title=f"{label} ({len(predictions):,} cases)", xlabel="Absolute error", xlim=(0, MAX_PLOTTED_ERROR))
        axes.xaxis.set_major_formatter(PercentFormatter(xmax=1, decimals=0))
        axes.yaxis.set_major_formatter(PercentFormatter(xmax=1, decimals=0))
        axes.spines[["top", "right"]].set_visible(False)
        axes.grid(color="#e2e8f0")
        if predictions:
            for method, color in METHOD_COLORS.items():
                axes.ecdf([item.compute_error(method) for item in predictions], label=method, color=color)
            axes.legend(loc="lower right", frameon=False, fontsize="small")
    plot_path.parent.mkdir(parents=True, exist_ok=True)
    figure.savefig(plot_path)
