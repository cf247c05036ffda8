from kumquat.cli import app

app(prog_name="kumquat")
