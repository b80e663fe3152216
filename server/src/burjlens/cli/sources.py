import typer

app = typer.Typer(help="Fetch the pipeline's inputs.", no_args_is_help=True)
