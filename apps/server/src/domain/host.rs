use std::net::IpAddr;

/// Whether `host`, a name or an IP address as written in a URL, refers to this machine.
pub fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host == "localhost" || address.is_ok_and(|address| address.is_loopback())
}
