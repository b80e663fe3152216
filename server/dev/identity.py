from fastapi import FastAPI


def install_identity_stand_ins(app: FastAPI) -> None:
    pass
