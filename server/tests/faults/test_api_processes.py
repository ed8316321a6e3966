"""Two API processes behind one client."""

from itertools import cycle, islice

from saywell.moderation.routes import REPORTS_PER_HOUR
from tests.faults.phone import build_debit


def test_stream_on_one_process_delivers_a_debit_made_on_the_other(cluster, phone):
    with phone.open_stream(cluster.second_api.url) as balances:
        assert next(balances) == 150
        phone.deliver_request(**build_debit(), api_url=cluster.api.url)
        assert next(balances) == 140


def test_rate_limit_counts_the_requests_to_both_processes(cluster, phone):
    api_urls = islice(cycle([cluster.api.url, cluster.second_api.url]), REPORTS_PER_HOUR + 1)
    statuses = [phone.send_request("POST", "/reports", url).status_code for url in api_urls]
    assert statuses.index(429) == REPORTS_PER_HOUR
