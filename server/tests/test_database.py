from concurrent.futures import ThreadPoolExecutor

REQUEST_COUNT = 120


def test_a_burst_larger_than_the_thread_and_connection_pools_is_served(client):
    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        statuses = set(executor.map(lambda _: client.get("/health").status_code, range(REQUEST_COUNT)))

    assert statuses == {200}
