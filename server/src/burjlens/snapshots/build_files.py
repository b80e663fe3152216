"""File names in the output directory of `burjlens snapshot build`."""

SNAPSHOT_FILE_NAME = "snapshot.json"
HISTORY_FILE_NAME = "history.json"
MATCHES_FILE_NAME = "matches.csv"
REPORT_FILE_NAME = "report.json"
# Holds one `{x}/{y}.json` for each tile that has an outline.
OUTLINES_DIRECTORY_NAME = "outlines"
