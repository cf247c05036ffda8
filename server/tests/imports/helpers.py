def upload_file(client, content):
    data = content.encode() if isinstance(content, str) else content
    return client.post("/imports/preview", files={"file": ("words.txt", data)})


def preview_rows(client, content):
    return upload_file(client, content).raise_for_status().json()["rows"]
