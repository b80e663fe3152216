from fastapi import FastAPI


def install_store_stand_ins(app: FastAPI) -> None:
    pass
