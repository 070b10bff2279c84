"""Preauthenticated URLs, to which OneDrive and Box redirect a download."""

from flask import abort, request
from itsdangerous import BadSignature, URLSafeSerializer

from dev.simulators.logins import CLIENT_SECRET
from dev.simulators.storage.file_tree import FileTree, Node

_serializer = URLSafeSerializer(CLIENT_SECRET)


def sign_node(node: Node) -> str:
    return _serializer.dumps([node.login_id, node.id])


def require_signed_node(tree: FileTree) -> Node:
    """Return the node that the request's `signature` parameter names."""
    try:
        login_id, node_id = _serializer.loads(request.args["signature"])
    except BadSignature:
        abort(403)
    return tree.get_node(login_id, node_id) or abort(404)
