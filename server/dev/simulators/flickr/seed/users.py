"""The people of the simulated Flickr."""

from dev.simulators.flickr.models import User
from dev.simulators.logins import EMPTY_LOGIN_ID, PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID

FIELD_NOTES_ID = "10000001@N01"
STUDIO_ID = "10000002@N02"
EMPTY_ACCOUNT_ID = "10000003@N03"
NIGHT_WALKS_ID = "20000001@N04"
ARCHIVE_ID = "20000002@N05"

USER_IDS_BY_LOGIN = {
    PRIMARY_LOGIN_ID: FIELD_NOTES_ID,
    SECONDARY_LOGIN_ID: STUDIO_ID,
    EMPTY_LOGIN_ID: EMPTY_ACCOUNT_ID,
}

COMMUNITY_USERS = (
    User(
        NIGHT_WALKS_ID,
        "Night Walks",
        "Out after dark with a tripod and a flask of tea.",
        "Cincinnati, United States",
        friend_ids=(FIELD_NOTES_ID,),
    ),
    User(ARCHIVE_ID, "Archive", "Twenty years of negatives, scans and panoramas.", "London, UK"),
    User("20000003@N06", "North Light", "Cold places, long shadows.", "Tromsø, Norway"),
    User("20000004@N07", "Slow Shutter", "Mostly water, mostly waiting.", "Porto, Portugal"),
    User("20000005@N08", "Open Road", "One bag, one lens.", "Wellington, New Zealand"),
    User("20000006@N00", "Contact Sheet", "A frame a day, since 2014.", "Montréal, Canada"),
    User("20000007@N01", "High Ground", "Ridges &amp; summits.", "Innsbruck, Austria"),
)

LOGIN_USERS = (
    User(
        FIELD_NOTES_ID,
        "Field Notes",
        "Walks, weather and whatever turns up on the way.",
        "Cincinnati, United States",
        contact_ids=(*(user.nsid for user in COMMUNITY_USERS[:5]), STUDIO_ID),
        friend_ids=(NIGHT_WALKS_ID,),
        family_ids=(STUDIO_ID,),
    ),
    User(
        STUDIO_ID,
        "Studio",
        "Commissions and studies.",
        "Bristol, UK",
        is_pro=False,
        contact_ids=(ARCHIVE_ID, FIELD_NOTES_ID),
    ),
    User(EMPTY_ACCOUNT_ID, "Empty Account", "", "", is_pro=False),
)

USERS = {user.nsid: user for user in (*LOGIN_USERS, *COMMUNITY_USERS)}
