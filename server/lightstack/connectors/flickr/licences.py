"""The licences of `photos.licenses.getInfo`, by id. A table saves a call for every photo."""

from lightstack.connectors.records import Licence


def _create_cc_licence(terms: str, version: str) -> Licence:
    url = f"https://creativecommons.org/licenses/{terms}/{version}/"
    return Licence(f"CC {terms.upper()} {version}", url)


LICENCES = {
    "0": Licence("All rights reserved"),
    "1": _create_cc_licence("by-nc-sa", "2.0"),
    "2": _create_cc_licence("by-nc", "2.0"),
    "3": _create_cc_licence("by-nc-nd", "2.0"),
    "4": _create_cc_licence("by", "2.0"),
    "5": _create_cc_licence("by-sa", "2.0"),
    "6": _create_cc_licence("by-nd", "2.0"),
    "7": Licence("No known copyright restrictions", "https://www.flickr.com/commons/usage/"),
    "8": Licence("United States Government Work", "https://www.usa.gov/government-copyright"),
    "9": Licence(
        "Public Domain Dedication (CC0)", "https://creativecommons.org/publicdomain/zero/1.0/"
    ),
    "10": Licence("Public Domain Mark", "https://creativecommons.org/publicdomain/mark/1.0/"),
    "11": _create_cc_licence("by", "4.0"),
    "12": _create_cc_licence("by-sa", "4.0"),
    "13": _create_cc_licence("by-nd", "4.0"),
    "14": _create_cc_licence("by-nc", "4.0"),
    "15": _create_cc_licence("by-nc-sa", "4.0"),
    "16": _create_cc_licence("by-nc-nd", "4.0"),
}
