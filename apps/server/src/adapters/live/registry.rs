//! The connected users, indexed by team, so that an event needs no query.

use std::collections::HashMap;

use tokio::sync::mpsc;
use uuid::Uuid;

use super::LiveMessage;
use crate::db::events::{Audience, TeamEvent};
use crate::db::listener::{TeamRole, UserAccess};

const MAX_SOCKETS_PER_USER: usize = 10;

pub struct Subscriber {
    pub user_id: Uuid,
    pub auth_token_id: Uuid,
    pub sender: mpsc::Sender<LiveMessage>,
}

impl Subscriber {
    /// Returns false when the socket is closed or its queue is full.
    fn send_message(&self, message: LiveMessage) -> bool {
        self.sender.try_send(message).is_ok()
    }
}

#[derive(Default)]
struct ConnectedUser {
    subscribers: Vec<Subscriber>,
    team_roles: Vec<TeamRole>,
}

impl ConnectedUser {
    fn send_message(&mut self, message: LiveMessage) {
        self.subscribers.retain(|subscriber| subscriber.send_message(message));
    }

    fn remove_closed_subscribers(&mut self) {
        self.subscribers.retain(|subscriber| !subscriber.sender.is_closed());
    }
}

#[derive(Default)]
pub struct Registry {
    users: HashMap<Uuid, ConnectedUser>,
    /// The role of each connected member, by team id and user id.
    teams: HashMap<Uuid, HashMap<Uuid, TeamRole>>,
}

impl Registry {
    pub fn has_user(&self, user_id: Uuid) -> bool {
        self.users.contains_key(&user_id)
    }

    /// Drops `subscriber` when its token was revoked or its user has `MAX_SOCKETS_PER_USER`.
    pub fn add_subscriber(&mut self, subscriber: Subscriber, access: UserAccess) {
        if !access.auth_token_ids.contains(&subscriber.auth_token_id) {
            subscriber.send_message(LiveMessage::Unauthenticated);
            return;
        }
        self.update_access(subscriber.user_id, access);
        let user = self.users.entry(subscriber.user_id).or_default();
        user.remove_closed_subscribers();
        if user.subscribers.len() < MAX_SOCKETS_PER_USER {
            subscriber.send_message(LiveMessage::Ready);
            user.subscribers.push(subscriber);
        }
    }

    pub fn update_access(&mut self, user_id: Uuid, access: UserAccess) {
        let user = self.users.entry(user_id).or_default();
        let is_revoked = |subscriber: &mut Subscriber| {
            !access.auth_token_ids.contains(&subscriber.auth_token_id)
        };
        for subscriber in user.subscribers.extract_if(.., is_revoked) {
            subscriber.send_message(LiveMessage::Unauthenticated);
        }
        if user.team_roles == access.team_roles {
            return;
        }

        for team_role in &user.team_roles {
            self.teams.entry(team_role.team_id).or_default().remove(&user_id);
        }
        for team_role in &access.team_roles {
            self.teams.entry(team_role.team_id).or_default().insert(user_id, team_role.clone());
        }
        user.team_roles = access.team_roles;
        user.send_message(LiveMessage::MembershipsChanged);
    }

    pub fn send_team_event(&mut self, event: &TeamEvent) {
        let message = LiveMessage::TeamChanged { team_id: event.team_id, topic: event.topic };
        for (user_id, team_role) in self.teams.get(&event.team_id).into_iter().flatten() {
            if is_in_audience(team_role, &event.audience)
                && let Some(user) = self.users.get_mut(user_id)
            {
                user.send_message(message);
            }
        }
    }

    pub fn send_to_user(&mut self, user_id: Uuid, message: LiveMessage) {
        if let Some(user) = self.users.get_mut(&user_id) {
            user.send_message(message);
        }
    }

    pub fn remove_closed_subscribers(&mut self) {
        self.users.retain(|_, user| {
            user.remove_closed_subscribers();
            !user.subscribers.is_empty()
        });
        self.teams.retain(|_, members| {
            members.retain(|user_id, _| self.users.contains_key(user_id));
            !members.is_empty()
        });
    }
}

fn is_in_audience(team_role: &TeamRole, audience: &Audience) -> bool {
    team_role.role.is_staff()
        || match audience {
            Audience::Staff => false,
            Audience::StaffAndPlayers(player_ids) => {
                team_role.player_id.is_some_and(|player_id| player_ids.contains(&player_id))
            }
            Audience::WholeTeam => true,
        }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::db::events::Topic;
    use crate::domain::membership::Role;

    const ID: Uuid = Uuid::max();

    fn subscribe_owner(registry: &mut Registry, capacity: usize) -> mpsc::Receiver<LiveMessage> {
        let (sender, receiver) = mpsc::channel(capacity);
        let team_roles = vec![TeamRole { team_id: ID, role: Role::Owner, player_id: None }];
        registry.add_subscriber(
            Subscriber { user_id: ID, auth_token_id: ID, sender },
            UserAccess { auth_token_ids: vec![ID], team_roles },
        );
        receiver
    }

    #[test]
    fn full_queue_drops_only_its_own_subscriber() {
        let mut registry = Registry::default();
        let full_receiver = subscribe_owner(&mut registry, 1);
        let other_receiver = subscribe_owner(&mut registry, 2);

        let event = TeamEvent { team_id: ID, topic: Topic::Wellness, audience: Audience::Staff };
        registry.send_team_event(&event);

        assert_eq!((full_receiver.is_closed(), other_receiver.is_closed()), (true, false));
    }

    #[test]
    fn closed_subscriber_leaves_no_entry() {
        let mut registry = Registry::default();
        drop(subscribe_owner(&mut registry, 1));

        registry.remove_closed_subscribers();

        assert_eq!((registry.users.len(), registry.teams.len()), (0, 0));
    }
}
